import { CHECKLIST_GROUPS } from '@/constants/checklist';
import { ROW_LIMITS } from '@/constants/limits';
import { createCustomItem } from '@/domain/editing/createRows';
import { getPhotoPath } from '@/domain/filePaths';
import type { OrderedRow } from '@/types/report';

import { DIFFICULT_FRAGMENTS, repeatToLength } from './difficultText';
import { replaceTexts, type ReportWithProfile } from './replaceTexts';

function getCyclic<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

function repeatRows<Row extends OrderedRow>(rows: Row[], rowCount: number): Row[] {
  return Array.from({ length: rowCount }, (_, sortIndex) => {
    const row = getCyclic(rows, sortIndex);
    return { ...row, id: `${row.id}-${sortIndex}`, sortIndex };
  });
}

/** Extends `source` until every list and every text is at its limit. */
export function buildLimitsReport({ details, profile }: ReportWithProfile): ReportWithProfile {
  const reportId = details.report.id;
  const moduleSpecs = repeatRows(details.moduleSpecs, ROW_LIMITS.moduleSpecs);
  const inverters = repeatRows(details.inverters, ROW_LIMITS.inverters);
  const customItems = Array.from({ length: ROW_LIMITS.customItems }, (_, index) => {
    const sortIndex = details.checklistItems.length + index;
    const identity = { id: `custom-${index}`, reportId, sortIndex };
    const item = createCustomItem(identity, getCyclic(CHECKLIST_GROUPS, index), '');
    return { ...item, verdict: index % 10 === 0 ? ('fail' as const) : ('pass' as const) };
  });
  const checklistItems = [...details.checklistItems, ...customItems];
  const photos = repeatRows(details.photos, ROW_LIMITS.photos).map((photo, index) => ({
    ...photo,
    checklistItemId: getCyclic(checklistItems, index).id,
    fileUri: getPhotoPath(reportId, photo.id),
  }));
  const strings = repeatRows(details.strings, ROW_LIMITS.strings).map((measurement, index) => ({
    ...measurement,
    inverterId: getCyclic(inverters, index).id,
    moduleSpecId: getCyclic(moduleSpecs, index).id,
  }));

  let textCount = 0;
  return replaceTexts(
    { profile, details: { ...details, moduleSpecs, inverters, checklistItems, photos, strings } },
    (maxLength) => repeatToLength(getCyclic(DIFFICULT_FRAGMENTS, textCount++), maxLength),
  );
}
