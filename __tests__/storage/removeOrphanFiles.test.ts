import { getDraftDirectory, getLogoPath, getPhotoPath, getThumbnailPath } from '@/domain/filePaths';
import {
  buildNewReport,
  buildPhoto,
  buildSignableReport,
  buildSignature,
  REPORT_ID,
} from '@/test/builders';
import { restartStorage, startStorage } from '@/test/startStorage';
import { buildFinalFiles } from '@/test/storageBuilders';

const ORPHAN_PHOTO = getPhotoPath(REPORT_ID, 'orphan');
const ORPHAN_LOGO = getLogoPath('orphan');
const DRAFT_FILE = `${getDraftDirectory(REPORT_ID)}/report.html`;

async function startWithFiles(...paths) {
  const storage = await startStorage(buildNewReport());
  for (const path of paths) storage.device.storedFiles.set(path, 'content');
  return storage;
}

test.each([ORPHAN_PHOTO, ORPHAN_LOGO, DRAFT_FILE, getPhotoPath('deleted-report', 'photo')])(
  'the unreferenced file %s is deleted',
  async (path) => {
    const { device, removeOrphanFiles } = await startWithFiles(path);
    await removeOrphanFiles();
    expect(device.listStoredFiles()).toEqual([]);
  },
);

test('files outside the reports and profile directories are kept', async () => {
  const paths = ['SQLite/helioproof.db', 'profile.txt', 'reports-export/a.pdf'];
  const { device, removeOrphanFiles } = await startWithFiles(...paths);
  await removeOrphanFiles();
  expect(device.listStoredFiles()).toEqual(paths);
});

test('referenced files are kept after the document directory has moved', async () => {
  const { device, reports, profile } = await startStorage(buildSignableReport());
  const { fileUri } = await reports.addPhoto(REPORT_ID, 'item-1', device.createTemporaryImage());
  const logoUri = await profile.replaceLogo(device.createTemporaryImage());
  await reports.addSignature(buildSignature('inspector'));
  await reports.addSignature(buildSignature('customer'));
  await reports.storeFinalFiles(REPORT_ID, buildFinalFiles(device));

  device.setDocumentDirectory('file:///container-2/Documents/');
  const storage = await restartStorage(device);
  await storage.removeOrphanFiles();

  const { report } = await storage.reports.loadReport(REPORT_ID);
  const expectedPaths = [
    fileUri,
    getThumbnailPath(fileUri),
    logoUri,
    report.htmlUri,
    report.pdfUri,
  ];
  expect(device.listStoredFiles()).toEqual(expectedPaths.sort());
});

test.each([
  ['photo', 2, ({ reports }, uri) => reports.addPhoto(REPORT_ID, 'item-1', uri)],
  ['logo', 1, ({ profile }, uri) => profile.replaceLogo(uri)],
])('a %s that has its file but no reference yet is kept', async (_name, fileCount, addFile) => {
  const { device, ...storage } = await startWithFiles();
  const { fileStore } = device.services;
  const { importFile } = fileStore;
  let removal;
  jest.spyOn(fileStore, 'importFile').mockImplementationOnce(async (uri, path) => {
    await importFile(uri, path);
    removal = storage.removeOrphanFiles();
    // Gives the removal the time to finish, if nothing makes it wait.
    await new Promise(setImmediate);
  });

  await addFile(storage, device.createTemporaryImage());
  await removal;
  expect(device.listStoredFiles()).toHaveLength(fileCount);
});

test('a draft written after the call is kept', async () => {
  const { device, removeOrphanFiles } = await startWithFiles();
  await Promise.all([removeOrphanFiles(), device.services.fileStore.writeText(DRAFT_FILE, 'new')]);
  expect(device.listStoredFiles()).toEqual([DRAFT_FILE]);
});

test('nothing is deleted if the database cannot be read', async () => {
  const { device, removeOrphanFiles } = await startWithFiles(ORPHAN_LOGO, ORPHAN_PHOTO);
  await device.sqlExecutor.executeScript('DROP TABLE photos');
  await expect(removeOrphanFiles()).rejects.toMatchObject({ code: 'operation_failed' });
  expect(device.listStoredFiles()).toEqual([ORPHAN_LOGO, ORPHAN_PHOTO]);
});

test('nothing is deleted if a corrupt page hides the photo rows', async () => {
  const { device } = await startStorage(buildNewReport({ photos: [buildPhoto()] }));
  const [{ pageOffset }] = await device.sqlExecutor.queryRows(
    `SELECT (rootpage - 1) * page_size AS pageOffset FROM sqlite_schema, pragma_page_size
    WHERE name = 'photos'`,
  );
  // Bytes 3 and 4 of a page hold its cell count.
  device.writeDatabaseFile(device.readDatabaseFile().fill(0, pageOffset + 3, pageOffset + 5));
  const { removeOrphanFiles } = await restartStorage(device);
  await expect(removeOrphanFiles()).rejects.toMatchObject({ code: 'database_unreadable' });
  expect(device.listStoredFiles()).toHaveLength(2);
});

test('nothing is deleted if the profile is unreadable', async () => {
  const { device, removeOrphanFiles } = await startWithFiles(ORPHAN_LOGO, ORPHAN_PHOTO);
  device.storedValues.set('profile', '{');
  await expect(removeOrphanFiles()).rejects.toMatchObject({ code: 'profile_unreadable' });
  expect(device.listStoredFiles()).toEqual([ORPHAN_LOGO, ORPHAN_PHOTO]);
});

test('logos are kept while an archived profile exists', async () => {
  const { device, profile, removeOrphanFiles } = await startWithFiles(ORPHAN_LOGO, ORPHAN_PHOTO);
  device.storedValues.set('profile', '{');
  await profile.archiveUnreadableProfile();
  await removeOrphanFiles();
  expect(device.listStoredFiles()).toEqual([ORPHAN_LOGO]);
});
