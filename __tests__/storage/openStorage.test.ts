import { TABLE_COLUMNS } from '@/storage/database/columns';
import { openStorage } from '@/storage/openStorage';
import { buildNewReport, buildPhoto, buildSignableReport, REPORT_ID } from '@/test/builders';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import { buildReportEdit } from '@/test/storageBuilders';
import { storeReport } from '@/test/storeReport';

async function setUserVersion(device, version) {
  await device.sqlExecutor.executeScript(`PRAGMA user_version = ${version}`);
}

function rewriteFile(device, transformBytes) {
  device.writeDatabaseFile(transformBytes(device.readDatabaseFile()));
}

test.each([
  ['foreign_keys', { foreign_keys: 1 }],
  ['journal_mode', { journal_mode: 'wal' }],
  ['busy_timeout', { timeout: 5000 }],
])('the connection has %s set', async (pragma, expectedRow) => {
  const { device } = await startStorage();
  expect(await device.sqlExecutor.queryRows(`PRAGMA ${pragma}`)).toEqual([expectedRow]);
});

test.each(Object.keys(TABLE_COLUMNS))('table %s has exactly the listed columns', async (table) => {
  const { device } = await startStorage();
  const columns = await device.sqlExecutor.queryRows(`PRAGMA table_info(${table})`);
  expect(columns.map(({ name }) => name).sort()).toEqual(Object.keys(TABLE_COLUMNS[table]).sort());
});

describe.each([
  ['from a newer version', 'database_too_new', (device) => setUserVersion(device, 1000)],
  ['that fails to migrate', 'database_unreadable', (device) => setUserVersion(device, 0)],
  [
    'with a corrupt header',
    'database_unreadable',
    (device) => rewriteFile(device, (bytes) => bytes.fill(7, 0, 100)),
  ],
  [
    'that is truncated',
    'database_unreadable',
    (device) => rewriteFile(device, (bytes) => bytes.slice(0, 8192)),
  ],
  [
    'without a table',
    'database_unreadable',
    (device) => device.sqlExecutor.executeScript('DROP TABLE photos'),
  ],
])('a database %s', (_name, code, damageDatabase) => {
  async function createDamagedDevice() {
    const device = createFakeDevice();
    await storeReport(device, buildSignableReport({ photos: [buildPhoto()] }));
    await damageDatabase(device);
    return device;
  }

  test(`rejects with ${code} and is closed`, async () => {
    const device = await createDamagedDevice();
    await expect(openStorage(device.services)).rejects.toMatchObject({ code });
    expect(device.countOpenConnections()).toBe(0);
  });

  test('commits no write and keeps its photo files', async () => {
    const device = await createDamagedDevice();
    const expectedBytes = device.readDatabaseFile();
    await expect(openStorage(device.services)).rejects.toThrow();
    expect(Buffer.compare(device.readDatabaseFile(), expectedBytes)).toBe(0);
    expect(device.statementLog).not.toContain('PRAGMA journal_mode = WAL');
    expect(device.listStoredFiles()).toHaveLength(2);
  });
});

test('a retry succeeds after a failure at any operation of the first start', async () => {
  const referenceDevice = createFakeDevice();
  await openStorage(referenceDevice.services);

  for (let ordinal = 1; ordinal <= referenceDevice.operationLog.length; ordinal++) {
    const device = createFakeDevice();
    device.failAtOperation(ordinal);
    await expect(openStorage(device.services)).rejects.toMatchObject({
      code: 'database_unreadable',
    });
    const { reports } = await openStorage(device.services);
    await expect(reports.insertReport(buildNewReport())).resolves.toBeUndefined();
  }
});

test('an edit after a failed rollback is committed', async () => {
  const { device, reports } = await startStorage(buildNewReport());
  const edit = buildReportEdit({ remarks: 'rolled back' });
  // The operations are BEGIN, UPDATE, UPDATE and ROLLBACK.
  device.failAtOperation(3);
  device.failAtOperation(4);
  await expect(reports.saveEdits(REPORT_ID, [edit, edit])).rejects.toThrow();

  await reports.saveEdits(REPORT_ID, [buildReportEdit({ weather: 'sun' })]);
  const { report } = await loadAfterRestart(device, REPORT_ID);
  expect(report).toMatchObject({ remarks: '', weather: 'sun' });
});

test('a first start on a full disk reports the full disk', async () => {
  const device = createFakeDevice();
  device.setStorageFull(true);
  await expect(openStorage(device.services)).rejects.toMatchObject({ code: 'storage_full' });
});
