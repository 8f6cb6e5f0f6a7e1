import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StringStatusBadge } from '@/components/StringStatusBadge';
import { Touchable } from '@/components/Touchable';
import { cardColors, cardTones, radii, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { StringAssessment } from '@/domain/checks/assessStrings';
import { getStringTitle } from '@/utils/describeDefect';
import { describeReadings } from '@/utils/describeReadings';
import { routes } from '@/utils/routes';

import { cardSliceStyles } from './cardSliceStyles';

interface StringSummaryRowProps {
  assessment: StringAssessment;
  isFirst: boolean;
  isLast: boolean;
}

const MIN_READING_WIDTH = 78;

export const StringSummaryRow = memo(function StringSummaryRow({
  assessment,
  isFirst,
  isLast,
}: StringSummaryRowProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { measurement } = assessment;
  const flexBasis = MIN_READING_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      style={[
        cardSliceStyles.slice,
        styles.slice,
        isFirst && cardSliceStyles.first,
        isLast && cardSliceStyles.last,
      ]}
    >
      <Touchable
        onPress={() => router.navigate(routes.string(measurement.reportId, measurement.id))}
        style={[styles.row, !isFirst && styles.dividedRow]}
      >
        <View style={styles.header}>
          <AppText variant="strong" numberOfLines={2}>
            {getStringTitle(measurement, localization)}
            {measurement.moduleCount !== null && (
              <AppText variant="detail" color={cardColors.secondaryText}>
                {`  ${t('count.modules', { count: measurement.moduleCount })}`}
              </AppText>
            )}
          </AppText>
          <StringStatusBadge assessment={assessment} />
        </View>
        <View style={styles.readings}>
          {describeReadings(assessment, localization).map(({ label, value, detail, isFlagged }) => {
            const color = isFlagged ? cardTones.error.text : undefined;
            return (
              <View
                key={label}
                style={[styles.reading, { flexBasis }, isFlagged && styles.flaggedReading]}
              >
                <AppText variant="caption" color={color ?? cardColors.secondaryText}>
                  {label}
                </AppText>
                <AppText variant="strong" color={color}>
                  {value}
                </AppText>
                <AppText variant="caption" color={color ?? cardColors.secondaryText}>
                  {detail}
                </AppText>
              </View>
            );
          })}
        </View>
        {measurement.polarityOk === false && (
          <AppText variant="label" color={cardTones.error.text}>
            {t('defect.polarity')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  slice: { paddingBottom: spacing.md },
  row: { gap: spacing.sm },
  dividedRow: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: cardColors.divider },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  reading: {
    flexGrow: 1,
    padding: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: cardColors.inset,
  },
  flaggedReading: { backgroundColor: cardTones.error.fill },
});
