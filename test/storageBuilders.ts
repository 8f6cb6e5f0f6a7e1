import { createReport } from '@/domain/editing/createReport';
import { createCustomItem } from '@/domain/editing/createRows';
import { getFinalDirectory, getPhotoPath } from '@/domain/filePaths';

import { buildChecklist, buildPhoto, buildProfile, REPORT_ID } from './builders';
import type { FakeDevice } from './fakes/createFakeDevice';

export const FINAL_FILE_FIELDS = {
  htmlUri: `${getFinalDirectory(REPORT_ID)}/report.html`,
  pdfUri: `${getFinalDirectory(REPORT_ID)}/Report_Freiburg_2027-01-08.pdf`,
  pdfPageCount: 3,
};

export function buildFinalFiles(device: FakeDevice, overrides = {}) {
  return {
    signatureIds: ['signature-inspector', 'signature-customer'],
    html: '<p>Final</p>',
    temporaryPdfUri: device.createTemporaryFile('%PDF final', 'pdf'),
    pdfFileName: 'Report_Freiburg_2027-01-08.pdf',
    pageCount: 3,
    ...overrides,
  };
}

export function buildNewReportOptions(device: FakeDevice, now = new Date(2027, 1, 1)) {
  const { generateId } = device.services;
  return { now, language: 'en' as const, instrument: buildProfile(), generateId };
}

/** A new report whose ids differ from those of every other report on `device`. */
export function buildFurtherReport(device: FakeDevice, now?: Date) {
  return createReport(buildNewReportOptions(device, now));
}

export function buildCustomItem(overrides = {}) {
  const identity = { id: 'custom-1', reportId: REPORT_ID, sortIndex: 100 };
  return { ...createCustomItem(identity, 'dc', 'Roof hooks'), verdict: 'pass', ...overrides };
}

export function buildPhotoWithPath(overrides: { id: string; checklistItemId?: string }) {
  return buildPhoto({ fileUri: getPhotoPath(REPORT_ID, overrides.id), ...overrides });
}

/** `photo-1` on template item `item-1`, and `photo-2` on custom item `custom-1`. */
export function buildRowsWithPhotos() {
  return {
    checklistItems: [...buildChecklist(), buildCustomItem()],
    photos: [buildPhoto(), buildPhotoWithPath({ id: 'photo-2', checklistItemId: 'custom-1' })],
  };
}

/** Rows with the ids `<idPrefix>-1` to `<idPrefix>-<rowCount>`. */
export function buildRows(rowCount: number, idPrefix: string, buildRow) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildRow({ id: `${idPrefix}-${index + 1}`, sortIndex: index }),
  );
}

export function buildReportEdit(changes) {
  return { kind: 'update_report', changes } as const;
}

export function buildInsert(collection, row) {
  return { kind: 'insert', collection, row } as const;
}

export function buildUpdate(collection, id: string, changes) {
  return { kind: 'update', collection, id, changes } as const;
}

export function buildDelete(collection, id: string) {
  return { kind: 'delete', collection, id } as const;
}
