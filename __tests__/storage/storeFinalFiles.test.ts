import {
  buildCompletedReport,
  buildSignableReport,
  buildSignature,
  REPORT_ID,
} from '@/test/builders';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import { buildFinalFiles, FINAL_FILE_FIELDS } from '@/test/storageBuilders';

const { htmlUri, pdfUri } = FINAL_FILE_FIELDS;

test('the report refers to its final files after a restart', async () => {
  const { device, reports } = await startStorage(buildCompletedReport());
  await reports.storeFinalFiles(REPORT_ID, buildFinalFiles(device));
  expect((await loadAfterRestart(device, REPORT_ID)).report).toMatchObject(FINAL_FILE_FIELDS);
  expect(Object.fromEntries(device.storedFiles)).toEqual({
    [htmlUri]: '<p>Final</p>',
    [pdfUri]: '%PDF final',
  });
});

test('a second build does not replace the stored files', async () => {
  const details = buildCompletedReport({ report: FINAL_FILE_FIELDS });
  const { device, reports } = await startStorage(details);
  const expectedFiles = new Map(device.storedFiles);
  await reports.storeFinalFiles(REPORT_ID, buildFinalFiles(device, { pageCount: 9 }));
  expect(await reports.loadReport(REPORT_ID)).toEqual(details);
  expect(device.storedFiles).toEqual(expectedFiles);
  expect(device.listTemporaryFiles()).toEqual([]);
});

test.each([
  ['a deleted report', [], ['signature-inspector', 'signature-customer']],
  ['an unsigned report', [buildSignableReport()], []],
  [
    'one signature',
    [buildSignableReport({ signatures: [buildSignature()] })],
    ['signature-inspector'],
  ],
  ['a replaced signature', [buildCompletedReport()], ['signature-inspector', 'removed']],
  ['a subset of the signatures', [buildCompletedReport()], ['signature-inspector']],
])('a build for %s is refused and leaves no file', async (_name, storedReports, signatureIds) => {
  const { device, reports } = await startStorage(...storedReports);
  const storing = reports.storeFinalFiles(REPORT_ID, buildFinalFiles(device, { signatureIds }));
  await expect(storing).rejects.toMatchObject({ code: 'report_changed' });
  expect([...device.listStoredFiles(), ...device.listTemporaryFiles()]).toEqual([]);
});

test('reopening while the files are being stored discards them', async () => {
  const { device, reports } = await startStorage(buildCompletedReport());
  await Promise.all([
    reports.storeFinalFiles(REPORT_ID, buildFinalFiles(device)),
    reports.reopenReport(REPORT_ID),
  ]);
  expect((await reports.loadReport(REPORT_ID)).report.pdfUri).toBeNull();
  expect(device.listStoredFiles()).toEqual([]);
});
