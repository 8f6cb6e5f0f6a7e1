import { useCallback } from 'react';

import { useAutosaveQueue } from '@/contexts/SaveStatusContext';
import { useServices } from '@/contexts/ServicesContext';
import { applyEdits } from '@/domain/editing/applyEdits';
import { completeStringChanges, type StringChanges } from '@/domain/editing/dependentEdits';
import { isReportLocked } from '@/domain/workflow/signing';
import type { ReportEdit } from '@/types/edits';
import type { ReportContent, ReportDetails } from '@/types/report';

import { useReportCache } from './useReport';

// Every function that these hooks return is stable, so that memoised fields skip rendering.

/** Returns a function that shows edits at once and queues them as one write. */
export function useEditReport(reportId: string) {
  const { storage } = useServices();
  const autosaveQueue = useAutosaveQueue();
  const cache = useReportCache(reportId);
  return useCallback(
    (createEdits: (details: ReportDetails) => ReportEdit[]) => {
      const details = cache.getDetails();
      if (!details || isReportLocked(details)) return;
      const edits = createEdits(details);
      if (edits.length === 0) return;
      cache.updateDetails(() => applyEdits(details, edits));
      autosaveQueue.enqueue({
        ownerId: reportId,
        write: () => storage.reports.saveEdits(reportId, edits),
        // The screen must not keep showing a value that storage refused.
        onRefused: () => {
          autosaveQueue
            .flush()
            .then(cache.reloadDetails)
            .catch(() => undefined);
        },
      });
    },
    [autosaveQueue, cache, reportId, storage],
  );
}

export function useUpdateReport(reportId: string) {
  const editReport = useEditReport(reportId);
  const updateReport = useCallback(
    (changes: Partial<ReportContent>) => editReport(() => [{ kind: 'update_report', changes }]),
    [editReport],
  );
  return { updateReport, setReportField: useSetField(updateReport) };
}

export function useUpdateString(reportId: string, stringId: string) {
  const editReport = useEditReport(reportId);
  const updateString = useCallback(
    (enteredChanges: StringChanges) =>
      editReport((details) => {
        const measurement = details.strings.find(({ id }) => id === stringId);
        if (!measurement) return [];
        const changes = completeStringChanges(details, measurement, enteredChanges);
        return [{ kind: 'update', collection: 'strings', id: stringId, changes }];
      }),
    [editReport, stringId],
  );
  return { updateString, setStringField: useSetField(updateString) };
}

export type SetField<Values> = <Name extends keyof Values>(name: Name, value: Values[Name]) => void;

/** Adapts an update function to the `onChange(name, value)` of the field components. */
export function useSetField<Values>(update: (changes: Partial<Values>) => void): SetField<Values> {
  return useCallback(
    (name, value) => {
      const changes: Partial<Values> = {};
      changes[name] = value;
      update(changes);
    },
    [update],
  );
}
