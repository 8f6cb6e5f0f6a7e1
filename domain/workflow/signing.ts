import type { ReportDetails, SignatureRole } from '@/types/report';

import {
  findMissingMeasurements,
  findMissingResult,
  findMissingSystemData,
  findMissingVerdicts,
  type MissingEntry,
} from './missingEntries';

export const SIGNATURE_ROLES: SignatureRole[] = ['inspector', 'customer'];

export function findSigningBlockers(details: ReportDetails): MissingEntry[] {
  const stringBlockers: MissingEntry[] =
    details.strings.length === 0 ? [{ kind: 'no_strings' }] : [];
  return [...stringBlockers, ...findMissingResult(details), ...findMissingVerdicts(details)];
}

/** Required entries that do not block signing. The PDF prints them as "not recorded". */
export function findUnrecordedEntries(details: ReportDetails): MissingEntry[] {
  return [...findMissingSystemData(details), ...findMissingMeasurements(details)];
}

/** The first signature locks the content, so that both people sign the same report. */
export function isReportLocked({ signatures }: ReportDetails): boolean {
  return signatures.length > 0;
}
