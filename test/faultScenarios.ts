import { duplicateReport } from '@/domain/editing/createReport';

import {
  buildCompletedReport,
  buildSignableReport,
  buildSignature,
  buildString,
  REPORT_ID,
} from './builders';
import {
  buildDelete,
  buildFinalFiles,
  buildFurtherReport,
  buildInsert,
  buildNewReportOptions,
  buildReportEdit,
  buildRowsWithPhotos,
  buildUpdate,
  FINAL_FILE_FIELDS,
} from './storageBuilders';

const draft = buildSignableReport(buildRowsWithPhotos());
const signedOnce = { ...draft, signatures: [buildSignature('inspector')] };
const completed = buildCompletedReport(buildRowsWithPhotos());
const exported = buildCompletedReport({ ...buildRowsWithPhotos(), report: FINAL_FILE_FIELDS });

/** Each action that changes stored data: its name, the stored report, and the call. */
export const FAULT_SCENARIOS = [
  ['create', draft, ({ device, reports }) => reports.insertReport(buildFurtherReport(device))],
  [
    'duplicate',
    draft,
    ({ device, reports }) =>
      reports.insertReport(duplicateReport(draft, buildNewReportOptions(device))),
  ],
  [
    'one edit',
    draft,
    ({ reports }) => reports.saveEdits(REPORT_ID, [buildReportEdit({ weather: 'sun' })]),
  ],
  [
    'several edits',
    draft,
    ({ reports }) =>
      reports.saveEdits(REPORT_ID, [
        buildInsert('strings', buildString({ id: 'new', sortIndex: 1 })),
        buildUpdate('moduleSpecs', 'module-1', { quantity: 20 }),
        buildDelete('strings', 'string-1'),
      ]),
  ],
  [
    'add photo',
    draft,
    ({ device, reports }) => reports.addPhoto(REPORT_ID, 'item-2', device.createTemporaryImage()),
  ],
  ['delete photo', draft, ({ reports }) => reports.deletePhoto('photo-1')],
  ['delete custom item', draft, ({ reports }) => reports.deleteChecklistItem('custom-1')],
  ['delete report', exported, ({ reports }) => reports.deleteReport(REPORT_ID)],
  ['first signature', draft, ({ reports }) => reports.addSignature(buildSignature('inspector'))],
  [
    'second signature',
    signedOnce,
    ({ reports }) => reports.addSignature(buildSignature('customer')),
  ],
  [
    'store final files',
    completed,
    ({ device, reports }) => reports.storeFinalFiles(REPORT_ID, buildFinalFiles(device)),
  ],
  ['reopen', exported, ({ reports }) => reports.reopenReport(REPORT_ID)],
  ['update profile', draft, ({ profile }) => profile.updateProfile({ name: 'Mia Roth' })],
  [
    'replace logo',
    draft,
    ({ device, profile }) => profile.replaceLogo(device.createTemporaryImage()),
  ],
  ['remove logo', draft, ({ profile }) => profile.replaceLogo(null)],
];
