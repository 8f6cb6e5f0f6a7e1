import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ReportDetails } from '@/types/report';

import { queryKeys } from './queryClient';

/** Screens below the top of the stack do not render on edits, and catch up when focused. */
export function useReport(reportId: string) {
  const { storage } = useServices();
  return useQuery({
    queryKey: queryKeys.report(reportId),
    queryFn: () => storage.reports.loadReport(reportId),
    subscribed: useIsFocused(),
    // Edits already keep the identity of untouched rows.
    structuralSharing: false,
  });
}

export function useReportCache(reportId: string) {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  return useMemo(() => {
    const queryKey = queryKeys.report(reportId);
    return {
      getDetails: () => queryClient.getQueryData<ReportDetails | null>(queryKey) ?? null,
      updateDetails(update: (details: ReportDetails) => ReportDetails) {
        queryClient.setQueryData<ReportDetails | null>(
          queryKey,
          (details) => details && update(details),
        );
      },
      /** Replaces unsaved edits in the cache, so flush the autosave queue first. */
      async reloadDetails() {
        queryClient.setQueryData(queryKey, await storage.reports.loadReport(reportId));
      },
    };
  }, [queryClient, reportId, storage]);
}
