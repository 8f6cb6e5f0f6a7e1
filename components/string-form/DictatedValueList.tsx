import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardColors, cardTones, spacing } from '@/constants/theme';
import type { DictatedValue } from '@/utils/describeDictatedValues';

import { CheckBadge, DeviationBadge } from './CheckBadges';

export function DictatedValueList({ values }: { values: DictatedValue[] }) {
  const { t } = useTranslation();
  return (
    <View role="list">
      {values.map(({ label, text, replacedText, detail, check }) => (
        <View key={label} accessible role="listitem" style={styles.row}>
          <View style={styles.labels}>
            <AppText color={cardColors.secondaryText}>{label}</AppText>
            {detail !== null && (
              <AppText variant="caption" color={cardColors.secondaryText}>
                {detail}
              </AppText>
            )}
            {replacedText !== null && (
              <AppText variant="badge" color={cardTones.warning.text}>
                {t('dictation.replaces', { value: replacedText })}
              </AppText>
            )}
            {typeof check === 'object' && check.status === 'not_evaluated' && (
              <AppText variant="caption" color={cardColors.secondaryText}>
                {t(`check.reason.${check.reason}`)}
              </AppText>
            )}
          </View>
          {typeof check === 'object' && <DeviationBadge check={check} />}
          {typeof check === 'string' && <CheckBadge status={check} />}
          <AppText variant="strong" style={styles.value}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 38,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: cardColors.divider,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { minWidth: 72, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
