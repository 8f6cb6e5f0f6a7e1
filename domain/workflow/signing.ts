import type { ChecklistItem, ReportDetails } from '@/types/report';

import { sortChecklistItems } from './checklist';
import { findDefects, getOverrideStatus } from './defects';

export type SigningBlocker =
  | { kind: 'item_unset'; item: ChecklistItem }
  | { kind: 'no_strings' }
  | { kind: 'no_result' }
  | { kind: 'override_unconfirmed' };

export function findSigningBlockers(details: ReportDetails): SigningBlocker[] {
  const blockers: SigningBlocker[] = [];
  if (details.strings.length === 0) blockers.push({ kind: 'no_strings' });
  if (details.report.result === 'none') blockers.push({ kind: 'no_result' });
  if (getOverrideStatus(details.report, findDefects(details)) === 'unconfirmed') {
    blockers.push({ kind: 'override_unconfirmed' });
  }
  for (const item of sortChecklistItems(details.checklistItems)) {
    if (item.verdict === 'unset') blockers.push({ kind: 'item_unset', item });
  }
  return blockers;
}

/** The first signature locks the content, so that both people sign the same report. */
export function isReportLocked({ signatures }: ReportDetails): boolean {
  return signatures.length > 0;
}
