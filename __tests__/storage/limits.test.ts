import {
  buildChecklist,
  buildInverter,
  buildModuleSpec,
  buildNewReport,
  buildPhoto,
  buildSignableReport,
  buildString,
  REPORT_ID,
} from '@/test/builders';
import { startStorage } from '@/test/startStorage';
import {
  buildCustomItem,
  buildFurtherReport,
  buildInsert,
  buildPhotoWithPath,
  buildReportEdit,
  buildRows,
  buildUpdate,
} from '@/test/storageBuilders';

const LIMIT_EXCEEDED = { code: 'limit_exceeded' };

test.each([
  ['strings', 500, 'string', buildString, []],
  ['inverters', 100, 'inverter', buildInverter, []],
  ['moduleSpecs', 100, 'module', buildModuleSpec, []],
  ['checklistItems', 100, 'custom', buildCustomItem, buildChecklist()],
])('%s take %d added rows and no more', async (collection, limit, idPrefix, buildRow, baseRows) => {
  const rows = [...baseRows, ...buildRows(limit - 1, idPrefix, buildRow)];
  const { reports } = await startStorage(buildSignableReport({ [collection]: rows }));
  const insertRow = (id) =>
    reports.saveEdits(REPORT_ID, [buildInsert(collection, buildRow({ id }))]);

  await insertRow('last');
  await expect(insertRow('excess')).rejects.toMatchObject(LIMIT_EXCEEDED);
  expect((await reports.loadReport(REPORT_ID))[collection]).toHaveLength(baseRows.length + limit);
});

test('a report takes 200 photos and no more', async () => {
  const photos = buildRows(199, 'photo', buildPhotoWithPath);
  const { device, reports } = await startStorage(buildSignableReport({ photos }));
  const addPhoto = () => reports.addPhoto(REPORT_ID, 'item-1', device.createTemporaryImage());

  await addPhoto();
  await expect(addPhoto()).rejects.toMatchObject(LIMIT_EXCEEDED);
  expect(device.listStoredFiles()).toHaveLength(400);
});

test('a row limit counts per report', async () => {
  const inverters = buildRows(100, 'inverter', buildInverter);
  const { device, reports } = await startStorage(buildSignableReport({ inverters }));
  const other = buildFurtherReport(device);
  await reports.insertReport(other);
  await reports.saveEdits(other.report.id, [
    buildInsert('inverters', buildInverter({ id: 'new' })),
  ]);
  expect((await reports.loadReport(other.report.id)).inverters).toHaveLength(1);
});

test.each([
  ['a single line', 200, (customerName) => buildReportEdit({ customerName })],
  ['a caption', 200, (caption) => buildUpdate('photos', 'photo-1', { caption })],
  ['a note', 2_000, (note) => buildUpdate('checklistItems', 'item-1', { note })],
  ['the remarks field', 20_000, (remarks) => buildReportEdit({ remarks })],
])('%s takes %d characters and no more', async (_name, limit, buildEdit) => {
  const { reports } = await startStorage(buildSignableReport({ photos: [buildPhoto()] }));
  await reports.saveEdits(REPORT_ID, [buildEdit('x'.repeat(limit))]);
  const saving = reports.saveEdits(REPORT_ID, [buildEdit('x'.repeat(limit + 1))]);
  await expect(saving).rejects.toMatchObject(LIMIT_EXCEEDED);
});

test('a surrogate pair counts as one character', async () => {
  const { reports } = await startStorage(buildNewReport());
  const saving = reports.saveEdits(REPORT_ID, [buildReportEdit({ weather: '🌧'.repeat(200) })]);
  await expect(saving).resolves.toBeUndefined();
});

test('a profile field takes 200 characters and no more', async () => {
  const { profile } = await startStorage();
  await profile.updateProfile({ name: 'x'.repeat(200) });
  const saving = profile.updateProfile({ name: 'x'.repeat(201) });
  await expect(saving).rejects.toMatchObject(LIMIT_EXCEEDED);
});
