import { getThumbnailPath } from '@/domain/filePaths';
import { TABLE_COLUMNS } from '@/storage/database/columns';
import {
  buildChecklist,
  buildCompletedReport,
  buildSignableReport,
  REPORT_ID,
} from '@/test/builders';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import { buildFurtherReport, buildRowsWithPhotos, FINAL_FILE_FIELDS } from '@/test/storageBuilders';

const details = buildSignableReport(buildRowsWithPhotos());
const listPhotoFiles = ({ fileUri }) => [fileUri, getThumbnailPath(fileUri)];

test('deleting a signed report deletes its rows in every table', async () => {
  const { device, reports } = await startStorage(buildCompletedReport(buildRowsWithPhotos()));
  await reports.deleteReport(REPORT_ID);
  for (const table of Object.keys(TABLE_COLUMNS)) {
    expect(await device.sqlExecutor.queryRows(`SELECT id FROM ${table}`)).toEqual([]);
  }
});

test('deleting a report deletes its photos and final files', async () => {
  const completed = buildCompletedReport({ ...buildRowsWithPhotos(), report: FINAL_FILE_FIELDS });
  const { device, reports } = await startStorage(completed);
  await reports.deleteReport(REPORT_ID);
  expect(device.listStoredFiles()).toEqual([]);
});

test('deleting a report keeps the other reports and their files', async () => {
  const { device, reports } = await startStorage(details);
  const other = buildFurtherReport(device);
  await reports.insertReport(other);
  await reports.deleteReport(other.report.id);
  expect(await reports.loadReport(REPORT_ID)).toEqual(details);
  expect(device.listStoredFiles()).toHaveLength(4);
});

test.each(['deleteReport', 'deletePhoto', 'deleteChecklistItem', 'reopenReport'])(
  '%s with an unknown id touches no file',
  async (functionName) => {
    const { device, reports } = await startStorage(details);
    await reports[functionName]('');
    expect(device.operationLog.filter((name) => name.startsWith('delete'))).toEqual([]);
  },
);

test('deleting a photo deletes its row, file and thumbnail', async () => {
  const { device, reports } = await startStorage(details);
  await reports.deletePhoto('photo-1');
  expect((await loadAfterRestart(device, REPORT_ID)).photos).toEqual([details.photos[1]]);
  expect(device.listStoredFiles()).toEqual(listPhotoFiles(details.photos[1]));
});

test('deleting a custom item deletes its photos', async () => {
  const { device, reports } = await startStorage(details);
  await reports.deleteChecklistItem('custom-1');
  expect(await loadAfterRestart(device, REPORT_ID)).toMatchObject({
    checklistItems: buildChecklist(),
    photos: [details.photos[0]],
  });
  expect(device.listStoredFiles()).toEqual(listPhotoFiles(details.photos[0]));
});

test('a template item cannot be deleted', async () => {
  const { reports } = await startStorage(details);
  await expect(reports.deleteChecklistItem('item-1')).rejects.toMatchObject({ code: 'row_in_use' });
});

test('a file that cannot be deleted does not fail the call', async () => {
  const { device, reports } = await startStorage(details);
  jest.spyOn(device.services.fileStore, 'deleteFile').mockRejectedValue(new Error('Busy'));
  await expect(reports.deletePhoto('photo-1')).resolves.toBeUndefined();
});
