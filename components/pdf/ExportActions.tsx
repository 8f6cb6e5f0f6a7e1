import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { CircleCheckIcon, FolderDownIcon, MailIcon, ShareIcon } from '@/constants/icons';
import { frameTones, spacing } from '@/constants/theme';
import { useDoubleTapCheck } from '@/contexts/DoubleTapContext';
import type { ReportFiles } from '@/types/pdf';
import type { Report } from '@/types/report';
import { useIsCompact } from '@/utils/hooks/useIsCompact';
import { useExportReport, type ExportAction } from '@/utils/hooks/useReportFiles';

export function ExportActions({ report, files }: { report: Report; files: ReportFiles }) {
  const { t } = useTranslation();
  const isDoubleTap = useDoubleTapCheck();
  const { mutate, isPending, data: isSaved } = useExportReport(report, files);
  const isCompact = useIsCompact();

  // Both platforms reject a second system sheet while one is open.
  function exportReport(action: ExportAction) {
    if (!isPending && !isDoubleTap(action)) mutate(action);
  }

  return (
    <>
      {isSaved && (
        <Notice colors={frameTones.ok} icon={CircleCheckIcon} message={t('pdfStep.saved')} />
      )}
      <View style={styles.row}>
        <Button
          icon={MailIcon}
          label={t('pdfStep.mail')}
          onPress={() => exportReport('mail')}
          style={styles.primary}
        />
        <Button
          variant="frame"
          icon={ShareIcon}
          label={t('pdfStep.share')}
          isLabelHidden={isCompact}
          onPress={() => exportReport('share')}
        />
        <Button
          variant="frame"
          icon={FolderDownIcon}
          label={t('pdfStep.save')}
          isLabelHidden
          onPress={() => exportReport('save')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  primary: { flexShrink: 1 },
});
