import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HEADER_FONT_SCALE_LIMIT } from '@/components/screen/ScreenHeader';
import { FileXIcon, RotateCwIcon } from '@/constants/icons';
import { frameColors, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ReportFiles } from '@/types/pdf';
import type { ReportDetails } from '@/types/report';
import { joinParts } from '@/utils/text';

import { ExportActions } from './ExportActions';
import { PdfStepScreen } from './PdfStepScreen';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

export function PdfPreview({ details, files }: { details: ReportDetails; files: ReportFiles }) {
  const { t, formatFixed } = useLocalization();
  const { HtmlViewer, fileStore } = useServices();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const megabytes = Math.max(files.sizeBytes / BYTES_PER_MEGABYTE, MIN_SHOWN_MEGABYTES);
  const textProps = {
    variant: 'detail',
    color: frameColors.secondaryText,
    maxFontSizeMultiplier: HEADER_FONT_SCALE_LIMIT,
  } as const;

  return (
    <PdfStepScreen
      details={details}
      footer={<ExportActions report={details.report} files={files} />}
    >
      <View style={styles.file}>
        <AppText {...textProps} numberOfLines={1} ellipsizeMode="middle">
          {files.fileName}
        </AppText>
        <AppText {...textProps}>
          {joinParts([
            t('count.pages', { count: files.pageCount }),
            `${formatFixed(megabytes, 1)}\u00A0MB`,
          ])}
        </AppText>
      </View>
      <View style={styles.viewer}>
        {hasViewerFailed ? (
          <EmptyState
            icon={FileXIcon}
            title={t('pdfStep.viewer.title')}
            message={t('pdfStep.viewer.message')}
          >
            <Button
              variant="frame"
              icon={RotateCwIcon}
              label={t('common.retry')}
              onPress={() => setHasViewerFailed(false)}
            />
          </EmptyState>
        ) : (
          <HtmlViewer
            uri={fileStore.getUri(files.htmlPath)}
            accessibilityLabel={t('pdfStep.preview')}
            onError={() => setHasViewerFailed(true)}
          />
        )}
      </View>
    </PdfStepScreen>
  );
}

const styles = StyleSheet.create({
  file: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: frameColors.surface,
  },
  viewer: { flex: 1, backgroundColor: frameColors.surface },
});
