import {
  buildCompletedReport,
  buildInverter,
  buildModuleSpec,
  buildSignableReport,
  buildSignature,
  buildString,
  REPORT_ID,
} from '@/test/builders';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import {
  buildCustomItem,
  buildDelete,
  buildFurtherReport,
  buildInsert,
  buildReportEdit,
  buildRowsWithPhotos,
  buildUpdate,
} from '@/test/storageBuilders';

const saveEdit =
  (edit) =>
  ({ reports }) =>
    reports.saveEdits(REPORT_ID, [edit]);

const CHANGES_BY_FUNCTION = {
  saveEdits: {
    'a report field': saveEdit(buildReportEdit({ remarks: 'late' })),
    'a new module type': saveEdit(buildInsert('moduleSpecs', buildModuleSpec({ id: 'new' }))),
    'a new inverter': saveEdit(buildInsert('inverters', buildInverter({ id: 'new' }))),
    'a new item': saveEdit(buildInsert('checklistItems', buildCustomItem({ id: 'new' }))),
    'a new string': saveEdit(buildInsert('strings', buildString({ id: 'new' }))),
    'a module value': saveEdit(buildUpdate('moduleSpecs', 'module-1', { pmaxW: 1 })),
    'an inverter value': saveEdit(buildUpdate('inverters', 'inverter-1', { serial: 'late' })),
    'a verdict': saveEdit(buildUpdate('checklistItems', 'item-1', { verdict: 'fail' })),
    'a reading': saveEdit(buildUpdate('strings', 'string-1', { vocV: 1 })),
    'a caption': saveEdit(buildUpdate('photos', 'photo-1', { caption: 'late' })),
    'a module type deletion': saveEdit(buildDelete('moduleSpecs', 'module-1')),
    'an inverter deletion': saveEdit(buildDelete('inverters', 'inverter-1')),
    'a string deletion': saveEdit(buildDelete('strings', 'string-1')),
  },
  insertReport: {
    'a row for the signed report': ({ device, reports }) =>
      reports.insertReport({
        ...buildFurtherReport(device),
        inverters: [buildInverter({ id: 'new' })],
      }),
  },
  addPhoto: {
    'a photo': ({ device, reports }) =>
      reports.addPhoto(REPORT_ID, 'item-1', device.createTemporaryImage()),
  },
  deletePhoto: { 'a photo deletion': ({ reports }) => reports.deletePhoto('photo-1') },
  deleteChecklistItem: {
    'an item deletion': ({ reports }) => reports.deleteChecklistItem('custom-1'),
  },
};
const READING_FUNCTIONS = ['listReports', 'loadReport'];
const EXEMPT_FUNCTIONS = ['addSignature', 'reopenReport', 'storeFinalFiles', 'deleteReport'];

test('the cases cover every repository function', async () => {
  const { reports } = await startStorage();
  const coveredNames = [
    ...Object.keys(CHANGES_BY_FUNCTION),
    ...READING_FUNCTIONS,
    ...EXEMPT_FUNCTIONS,
  ];
  expect(coveredNames.sort()).toEqual(Object.keys(reports).sort());
});

describe.each([
  [
    'one signature',
    buildSignableReport({ ...buildRowsWithPhotos(), signatures: [buildSignature()] }),
  ],
  ['both signatures', buildCompletedReport(buildRowsWithPhotos())],
])('a report with %s', (_state, details) => {
  test.each(Object.values(CHANGES_BY_FUNCTION).flatMap(Object.entries))(
    'refuses %s',
    async (_name, attemptChange) => {
      const { device, reports } = await startStorage(details);
      const storedPaths = device.listStoredFiles();
      await expect(attemptChange({ device, reports })).rejects.toMatchObject({
        code: 'report_locked',
      });
      expect(await loadAfterRestart(device, REPORT_ID)).toEqual(details);
      expect(device.listStoredFiles()).toEqual(storedPaths);
    },
  );
});

test('an autosave queued behind the signature is refused', async () => {
  const { reports } = await startStorage(buildSignableReport());
  void reports.addSignature(buildSignature());
  const saving = reports.saveEdits(REPORT_ID, [buildReportEdit({ remarks: 'late' })]);
  await expect(saving).rejects.toMatchObject({ code: 'report_locked' });
});

test('a photo that is still being stored at the time of signing is refused', async () => {
  const { device, reports } = await startStorage(buildSignableReport());
  const adding = reports.addPhoto(REPORT_ID, 'item-1', device.createTemporaryImage());
  void reports.addSignature(buildSignature());
  await expect(adding).rejects.toMatchObject({ code: 'report_locked' });
});

test('a signed report does not lock other reports', async () => {
  const { device, reports } = await startStorage(buildCompletedReport());
  const other = buildFurtherReport(device);
  await reports.insertReport(other);
  const saving = reports.saveEdits(other.report.id, [buildReportEdit({ remarks: 'open' })]);
  await expect(saving).resolves.toBeUndefined();
});
