import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { frameColors, frameTones, radii, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { findDefects } from '@/domain/workflow/defects';
import type { Step } from '@/domain/workflow/steps';
import type { ReportDetails } from '@/types/report';
import { joinFacts } from '@/utils/text';

export function KeyFigures({ details, steps }: { details: ReportDetails; steps: Step[] }) {
  const { t, formatNumber, formatDate } = useLocalization();
  const { report, strings, photos } = details;
  const defectCount = findDefects(details).length;
  const completeCount = steps.filter(({ status }) => status === 'complete').length;
  const figures = [
    { label: 'kWp', value: report.peakPowerKwp === null ? '–' : formatNumber(report.peakPowerKwp) },
    { label: t('overview.strings', { count: strings.length }), value: strings.length },
    { label: t('overview.photos', { count: photos.length }), value: photos.length },
    {
      label: t('overview.defects', { count: defectCount }),
      value: defectCount,
      isAlert: defectCount > 0,
    },
  ];

  return (
    <View style={cardStyles.dark}>
      <View style={styles.figures}>
        {figures.map(({ label, value, isAlert }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="display" color={isAlert ? frameTones.error.text : frameColors.text}>
              {value}
            </AppText>
            <AppText variant="detail" color={frameColors.secondaryText}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.segments} aria-hidden>
        {steps.map(({ id, status }) => (
          <View
            key={id}
            style={[styles.segment, status === 'complete' && styles.completeSegment]}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <AppText variant="detail" color={frameColors.secondaryText} style={styles.summary}>
          {joinFacts([
            t(`reportStatus.${report.status}`),
            t(`inspectionType.${report.inspectionType}`),
            formatDate(report.inspectionDate),
          ])}
        </AppText>
        <AppText variant="detail" color={frameColors.secondaryText}>
          {t('overview.progress', { number: completeCount, total: steps.length })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  figure: { flexGrow: 1, minWidth: 32 },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: frameColors.border },
  completeSegment: { backgroundColor: frameColors.accent },
  footer: { flexDirection: 'row', gap: spacing.sm },
  summary: { flex: 1 },
});
