import { assessStrings, type StringAssessment } from '@/domain/checks/assessStrings';
import type { StringFlag } from '@/domain/checks/evaluateString';
import type { ChecklistItem, Findings, Report } from '@/types/report';

import { sortChecklistItems } from './checklist';

/** `key` is stored in `confirmedDefectKeys`, so its format is part of the stored data. */
export type Defect =
  | { kind: 'checklist_item'; key: string; item: ChecklistItem }
  | { kind: 'string'; key: string; assessment: StringAssessment; flag: StringFlag };

/** One defect per failed item, then one per flag of each string. */
export function findDefects(details: Findings): Defect[] {
  const itemDefects = sortChecklistItems(details.checklistItems)
    .filter(({ verdict }) => verdict === 'fail')
    .map((item): Defect => ({ kind: 'checklist_item', key: `item:${item.id}`, item }));
  const stringDefects = assessStrings(details).flatMap((assessment) =>
    assessment.evaluation.flags.map((flag): Defect => ({
      kind: 'string',
      key: `string:${assessment.measurement.id}:${flag}`,
      assessment,
      flag,
    })),
  );
  return [...itemDefects, ...stringDefects];
}

/** Whether the result is "Passed" despite defects, and whether the inspector confirmed them all. */
export function getOverrideStatus(
  { result, confirmedDefectKeys }: Report,
  defects: Defect[],
): 'none' | 'unconfirmed' | 'confirmed' {
  if (result !== 'passed' || defects.length === 0) return 'none';
  const confirmedKeys = new Set(confirmedDefectKeys);
  return defects.every(({ key }) => confirmedKeys.has(key)) ? 'confirmed' : 'unconfirmed';
}
