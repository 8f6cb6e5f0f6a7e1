import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { STRING_STATUS_APPEARANCES } from '@/constants/appearances';
import { cardColors, cardTones, radii, sizes, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { countStringStatuses, type StringAssessment } from '@/domain/checks/assessStrings';
import { getStringTitle } from '@/utils/describeDefect';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

import { cardSliceStyles } from './cardSliceStyles';

const CELL_GAP = 6;
/** The screen margin and the card padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

export function countGridColumns(listWidth: number, fontScale: number): number {
  const minCellWidth = sizes.touchTarget * Math.max(1, fontScale);
  return Math.max(
    2,
    Math.floor((listWidth - HORIZONTAL_INSET + CELL_GAP) / (minCellWidth + CELL_GAP)),
  );
}

export function StringGridTitle({ assessments }: { assessments: StringAssessment[] }) {
  const { t } = useLocalization();
  const counts = countStringStatuses(assessments);
  const statuses = ['ok', 'flagged', 'open'] as const;
  return (
    <View style={[cardSliceStyles.slice, cardSliceStyles.first, styles.title]}>
      <AppText variant="title" role="heading">
        {t('count.strings', { count: assessments.length })}
      </AppText>
      <AppText variant="detail" color={cardColors.secondaryText}>
        {joinParts(
          statuses.map(
            (status) =>
              counts[status] > 0 && t(`stringCount.${status}`, { number: counts[status] }),
          ),
        )}
      </AppText>
    </View>
  );
}

interface StringGridRowProps {
  assessments: StringAssessment[];
  columnCount: number;
  isLast: boolean;
}

export function StringGridRow({ assessments, columnCount, isLast }: StringGridRowProps) {
  return (
    <View style={[cardSliceStyles.slice, styles.row, isLast && cardSliceStyles.last]}>
      {Array.from({ length: columnCount }, (_, index) => {
        const assessment = assessments[index];
        return assessment ? (
          <StringCell key={index} assessment={assessment} />
        ) : (
          <View key={index} style={styles.cell} />
        );
      })}
    </View>
  );
}

const StringCell = memo(function StringCell({
  assessment: { measurement, status },
}: {
  assessment: StringAssessment;
}) {
  const localization = useLocalization();
  const { tone, icon: Icon } = STRING_STATUS_APPEARANCES[status];
  const { text, fill } = cardTones[tone];
  return (
    <Touchable
      aria-label={`${getStringTitle(measurement, localization)}: ${localization.t(`stringStatus.${status}`)}`}
      onPress={() => router.navigate(routes.string(measurement.reportId, measurement.id))}
      style={[styles.cell, { backgroundColor: fill }]}
    >
      <AppText variant="badge" color={text} numberOfLines={1} ellipsizeMode="head">
        {measurement.label.trim() || '–'}
      </AppText>
      <Icon size={15} color={text} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.md,
    paddingBottom: CELL_GAP,
  },
  row: { flexDirection: 'row', gap: CELL_GAP, paddingTop: CELL_GAP },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    padding: 2,
    borderRadius: radii.control,
  },
});
