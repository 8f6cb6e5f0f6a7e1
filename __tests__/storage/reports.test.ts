import { openStorage } from '@/storage/openStorage';
import {
  buildCompletedReport,
  buildNewReport,
  buildSignableReport,
  buildString,
  REPORT_ID,
} from '@/test/builders';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import { buildFurtherReport, buildPhotoWithPath, buildRows } from '@/test/storageBuilders';
import { storeReport } from '@/test/storeReport';

test('a fresh install has no reports', async () => {
  const { reports } = await startStorage();
  expect(await reports.listReports()).toEqual([]);
});

test('loading an unknown id resolves with null', async () => {
  const { reports } = await startStorage();
  expect(await reports.loadReport('unknown')).toBeNull();
});

test('an inserted report survives a restart', async () => {
  const { device, reports } = await startStorage();
  await reports.insertReport(buildSignableReport());
  expect(await loadAfterRestart(device, REPORT_ID)).toEqual(buildSignableReport());
});

test('inserting a report twice rejects with report_changed', async () => {
  const { reports } = await startStorage(buildNewReport());
  await expect(reports.insertReport(buildNewReport())).rejects.toMatchObject({
    code: 'report_changed',
  });
});

test('rows load in the order of sortIndex', async () => {
  const strings = [buildString({ id: 'a', sortIndex: 10 }), buildString({ id: 'b', sortIndex: 9 })];
  const { reports } = await startStorage(buildSignableReport({ strings }));
  expect((await reports.loadReport(REPORT_ID)).strings.map(({ id }) => id)).toEqual(['b', 'a']);
});

test('the list holds a summary of each report', async () => {
  const { reports } = await startStorage(buildCompletedReport());
  expect(await reports.listReports()).toEqual([
    {
      id: REPORT_ID,
      status: 'completed',
      result: 'passed',
      customerName: 'Katrin Berger',
      siteStreet: 'Lindenstraße 14',
      sitePostcode: '79104',
      siteCity: 'Freiburg',
      inspectionDate: '2027-01-08',
      peakPowerKwp: 4,
    },
  ]);
});

test('the list sorts by createdAt, newest first', async () => {
  const { device, reports } = await startStorage();
  const stored = [2, 3, 1].map((day) => buildFurtherReport(device, new Date(2027, 0, day)));
  for (const details of stored) await reports.insertReport(details);
  const expectedIds = [1, 0, 2].map((index) => stored[index].report.id);
  expect((await reports.listReports()).map(({ id }) => id)).toEqual(expectedIds);
});

test('the statement count of a start-up is independent of the report count', async () => {
  async function countStatements(reportCount) {
    const device = createFakeDevice();
    for (let index = 0; index < reportCount; index++) {
      await storeReport(device, buildFurtherReport(device));
    }
    const storage = await openStorage(device.services);
    await storage.reports.listReports();
    await storage.removeOrphanFiles();
    return device.statementLog.length;
  }
  expect(await countStatements(50)).toBe(await countStatements(1));
});

test('the list takes one statement, which needs no sorting step', async () => {
  const { device, reports } = await startStorage(buildNewReport());
  await reports.listReports();
  expect(device.statementLog).toHaveLength(1);
  const plan = await device.sqlExecutor.queryRows(`EXPLAIN QUERY PLAN ${device.statementLog[0]}`);
  expect(plan).toMatchObject([{ detail: 'SCAN reports USING INDEX reportsByCreatedAt' }]);
});

test('the statement count of loading a report is independent of its row count', async () => {
  async function countStatements(rows) {
    const { device, reports } = await startStorage(buildSignableReport(rows));
    await reports.loadReport(REPORT_ID);
    return device.statementLog.length;
  }
  const strings = buildRows(500, 'string', buildString);
  const photos = buildRows(200, 'photo', buildPhotoWithPath);
  expect(await countStatements({ strings, photos })).toBe(await countStatements({}));
});
