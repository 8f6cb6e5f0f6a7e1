import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DefectList } from '@/components/DefectList';
import { MissingEntryList } from '@/components/MissingEntryList';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { Notice } from '@/components/Notice';
import { ResultBadge } from '@/components/ResultBadge';
import { TriangleAlertIcon } from '@/constants/icons';
import { cardColors, cardTones, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { findDefects, getOverrideStatus } from '@/domain/workflow/defects';
import { findUnrecordedEntries } from '@/domain/workflow/signing';
import { formatFieldValues } from '@/utils/describeEquipment';
import { formatSiteAddress } from '@/utils/formatSiteAddress';
import { joinParts } from '@/utils/text';

/** What the customer reads before signing. */
export function SigningSummary({ details }: ReportProps) {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { report } = details;
  const defects = findDefects(details);
  const unrecordedEntries = findUnrecordedEntries(details);
  const address = formatSiteAddress(report);

  return (
    <Card title={t(report.status === 'completed' ? 'signing.signedSummary' : 'signing.summary')}>
      <View>
        {address !== '' && <AppText>{address}</AppText>}
        <AppText variant="detail" color={cardColors.secondaryText}>
          {joinParts([
            formatFieldValues(report, ['peakPowerKwp'], localization),
            t(`inspectionType.${report.inspectionType}`),
            formatDate(report.inspectionDate),
          ])}
        </AppText>
      </View>
      <View style={styles.badge}>
        <ResultBadge result={report.result} />
      </View>
      {getOverrideStatus(report, defects) === 'confirmed' && (
        <Notice
          colors={cardTones.warning}
          icon={TriangleAlertIcon}
          message={t('signing.overrideNote', { count: defects.length })}
        />
      )}
      {defects.length > 0 ? (
        <SummarySection title={t('count.defects', { count: defects.length })}>
          <DefectList details={details} defects={defects} />
        </SummarySection>
      ) : (
        <AppText>{t('signing.noDefects')}</AppText>
      )}
      {unrecordedEntries.length > 0 && (
        <SummarySection title={t('signing.notRecorded')}>
          <MissingEntryList reportId={report.id} entries={unrecordedEntries} />
        </SummarySection>
      )}
      {report.remarks.trim() !== '' && (
        <SummarySection title={t('field.remarks')}>
          <AppText>{report.remarks.trim()}</AppText>
        </SummarySection>
      )}
      <AppText variant="detail" color={cardColors.secondaryText} style={styles.section}>
        {t('signing.statement')}
      </AppText>
    </Card>
  );
}

function SummarySection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText variant="label" role="heading" color={cardColors.secondaryText}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
  section: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: cardColors.divider,
  },
});
