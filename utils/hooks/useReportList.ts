import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useAutosaveQueue } from '@/contexts/SaveStatusContext';
import { useServices } from '@/contexts/ServicesContext';
import { createReport, duplicateReport } from '@/domain/editing/createReport';
import type { ReportSummary } from '@/types/report';

import { queryKeys } from './queryClient';
import { useErrorDialog } from './useErrorDialog';
import { useProfile } from './useProfile';

/** Reloads whenever its screen gains focus, after the pending edits are written. */
export function useReportList() {
  const { storage } = useServices();
  const autosaveQueue = useAutosaveQueue();
  return useQuery({
    queryKey: queryKeys.reportList,
    queryFn: async () => {
      await autosaveQueue.writePending();
      return storage.reports.listReports();
    },
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
}

/** Creates an empty report, or a duplicate of `sourceReportId`. */
export function useInsertReport(onInserted: (reportId: string) => void) {
  const { storage, generateId } = useServices();
  const { language } = useLocalization();
  const profile = useProfile();
  const autosaveQueue = useAutosaveQueue();
  const queryClient = useQueryClient();
  const showError = useErrorDialog();

  async function loadSource(sourceReportId: string) {
    await autosaveQueue.flush();
    const source = await storage.reports.loadReport(sourceReportId);
    if (!source) throw new Error(`No report has the sourceReportId ${sourceReportId}`);
    return source;
  }

  return useMutation({
    mutationFn: async (sourceReportId: string | null) => {
      const options = { now: new Date(), language, instrument: profile, generateId };
      const details = sourceReportId
        ? duplicateReport(await loadSource(sourceReportId), options)
        : createReport(options);
      await storage.reports.insertReport(details);
      queryClient.setQueryData(queryKeys.report(details.report.id), details);
      return details.report.id;
    },
    onSuccess: (reportId) => onInserted(reportId),
    onError: (error, sourceReportId) => showError(sourceReportId ? 'duplicate' : 'create', error),
  });
}

export function useDeleteReport(onDeleted: () => void) {
  const { storage } = useServices();
  const autosaveQueue = useAutosaveQueue();
  const queryClient = useQueryClient();
  const showError = useErrorDialog();
  return useMutation({
    // Does not wait for pending edits: deleting must work while a full disk holds them back.
    mutationFn: (reportId: string) => storage.reports.deleteReport(reportId),
    onSuccess: (_, reportId) => {
      onDeleted();
      autosaveQueue.discardWrites(reportId);
      void autosaveQueue.writePending();
      queryClient.removeQueries({ queryKey: queryKeys.report(reportId) });
      queryClient.setQueryData<ReportSummary[]>(queryKeys.reportList, (reports) =>
        reports?.filter(({ id }) => id !== reportId),
      );
    },
    onError: (error) => showError('delete', error),
  });
}
