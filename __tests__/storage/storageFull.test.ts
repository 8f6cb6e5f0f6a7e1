import { toStorageError } from '@/storage/toStorageError';
import { buildCompletedReport, buildNewReport, REPORT_ID } from '@/test/builders';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import { buildFinalFiles, buildReportEdit } from '@/test/storageBuilders';

const STORAGE_FULL = { code: 'storage_full' };

describe.each([
  [
    'a photo',
    buildNewReport(),
    ({ reports }, device) => reports.addPhoto(REPORT_ID, 'item-1', device.createTemporaryImage()),
  ],
  [
    'a logo',
    buildNewReport(),
    ({ profile }, device) => profile.replaceLogo(device.createTemporaryImage()),
  ],
  [
    'a final PDF',
    buildCompletedReport(),
    ({ reports }, device) => reports.storeFinalFiles(REPORT_ID, buildFinalFiles(device)),
  ],
])('%s', (_name, details, addFile) => {
  test('is refused while less than 20 MB are free, and leaves no file', async () => {
    const { device, ...storage } = await startStorage(details);
    device.setFreeBytes(19_999_999);
    await expect(addFile(storage, device)).rejects.toMatchObject(STORAGE_FULL);
    expect([...device.listStoredFiles(), ...device.listTemporaryFiles()]).toEqual([]);
  });

  test('is stored if the free space is unknown', async () => {
    const { device, ...storage } = await startStorage(details);
    device.setFreeBytes(null);
    await addFile(storage, device);
    expect(device.listStoredFiles()).not.toEqual([]);
  });

  test('rejects with storage_full if a write fails with a translated message', async () => {
    const { device, ...storage } = await startStorage(details);
    jest.spyOn(device.services.fileStore, 'importFile').mockImplementation(async () => {
      device.setFreeBytes(0);
      throw new Error('Auf dem Volume ist nicht genügend Speicherplatz verfügbar.');
    });
    await expect(addFile(storage, device)).rejects.toMatchObject(STORAGE_FULL);
  });
});

test.each([1, 2])('%d edits succeed on retry after SQLite ran out of pages', async (editCount) => {
  const { device, reports } = await startStorage(buildNewReport());
  const remarks = 'x'.repeat(20_000);
  const edits = Array(editCount).fill(buildReportEdit({ remarks }));

  await device.sqlExecutor.executeScript('PRAGMA max_page_count = 1');
  await expect(reports.saveEdits(REPORT_ID, edits)).rejects.toMatchObject(STORAGE_FULL);
  await device.sqlExecutor.executeScript('PRAGMA max_page_count = 10000');
  await reports.saveEdits(REPORT_ID, edits);
  expect((await loadAfterRestart(device, REPORT_ID)).report.remarks).toBe(remarks);
});

test('a profile change rejects with storage_full', async () => {
  const { device, profile } = await startStorage();
  device.setStorageFull(true);
  await expect(profile.updateProfile({ name: 'A' })).rejects.toMatchObject(STORAGE_FULL);
});

test('stored reports open while the storage is full', async () => {
  const { device } = await startStorage(buildNewReport());
  device.setStorageFull(true);
  expect(await loadAfterRestart(device, REPORT_ID)).toEqual(buildNewReport());
});

test.each([
  ['storage_full', 'Error code 13: database or disk is full'],
  ['storage_full', 'java.io.IOException: write failed: ENOSPC (No space left on device)'],
  ['storage_full', 'You can’t save the file “a.jpg” because the volume “Data” is out of space.'],
  ['storage_full', '“a.jpg” couldn’t be moved to “photos” because there isn’t enough space.'],
  ['operation_failed', 'Error code 10: disk I/O error'],
  ['operation_failed', 'Error code 5: database is locked'],
])('the code is %s for "%s"', (code, message) => {
  expect(toStorageError(new Error(message)).code).toBe(code);
});
