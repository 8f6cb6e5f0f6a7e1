import { useEffect, useEffectEvent } from 'react';

import { isInstrumentBlank, pickInstrument } from '@/domain/workflow/profile';

import { useProfile } from './useProfile';
import { useEditReport } from './useReportEdits';

/** On mount, copies the profile's instrument into a report that has none. */
export function usePrefillInstrument(reportId: string): void {
  const profile = useProfile();
  const editReport = useEditReport(reportId);
  const prefillInstrument = useEffectEvent(() =>
    editReport(({ report }) =>
      isInstrumentBlank(report) && !isInstrumentBlank(profile)
        ? [{ kind: 'update_report', changes: pickInstrument(profile) }]
        : [],
    ),
  );
  useEffect(() => prefillInstrument(), []);
}
