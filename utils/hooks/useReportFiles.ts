import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useAutosaveQueue } from '@/contexts/SaveStatusContext';
import { useServices } from '@/contexts/ServicesContext';
import { sendReportByMail } from '@/pdf/sendReportByMail';
import type { BuildProgress, ReportFiles } from '@/types/pdf';
import type { Report, ReportDetails } from '@/types/report';

import { removeOrphanFilesOnce } from './orphanRemoval';
import { queryKeys } from './queryClient';
import { useErrorDialog } from './useErrorDialog';
import { useProfile } from './useProfile';
import { useReportCache } from './useReport';

export type ExportAction = 'mail' | 'share' | 'save';

/** Builds the PDF, or finds the final one, each time its screen opens. */
export function useReportFiles({ report, signatures }: ReportDetails, isEnabled: boolean) {
  const { reportExporter, storage } = useServices();
  const localization = useLocalization();
  const profile = useProfile();
  const autosaveQueue = useAutosaveQueue();
  const cache = useReportCache(report.id);
  const [progress, setProgress] = useState<BuildProgress | null>(null);

  const query = useQuery({
    queryKey: queryKeys.reportFiles(
      report.id,
      signatures.map(({ id }) => id),
    ),
    queryFn: async ({ client, signal }) => {
      setProgress(null);
      // No row refers to a draft, so the clean-up would take a new one for an orphan.
      if (report.status === 'draft') await removeOrphanFilesOnce(client, storage);
      if (report.pdfUri === null) await autosaveQueue.flush();
      const files = await reportExporter.prepareReportFiles({
        reportId: report.id,
        profile,
        localization,
        onProgress: setProgress,
        signal,
      });
      if (report.status === 'completed' && report.pdfUri === null) await cache.reloadDetails();
      return files;
    },
    // The profile form opens above this screen. A half-typed profile must not reach a final PDF.
    enabled: useIsFocused() && isEnabled,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });

  return { query, progress };
}

/** The mutation resolves with whether the PDF is known to have been saved. */
export function useExportReport(report: Report, files: ReportFiles) {
  const services = useServices();
  const localization = useLocalization();
  const profile = useProfile();
  const showError = useErrorDialog();
  return useMutation({
    mutationFn: async (action: ExportAction) => {
      const uri = services.fileStore.getUri(files.pdfPath);
      if (action === 'save') return services.sharing.savePdf(uri);
      if (action === 'share') await services.sharing.sharePdf(uri);
      else await sendReportByMail(services, { report, profile, files, localization });
      return false;
    },
    onError: (error) => showError('export', error),
  });
}
