import { getDraftDirectory, getThumbnailPath } from '@/domain/filePaths';
import {
  buildChecklist,
  buildCompletedReport,
  buildPhoto,
  buildSignableReport,
  buildSignature,
  buildString,
  REPORT_ID,
} from '@/test/builders';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import { buildReportEdit, buildUpdate, FINAL_FILE_FIELDS } from '@/test/storageBuilders';

const FAILED_ITEM = { checklistItems: buildChecklist({ 'item-2': { verdict: 'fail' } }) };
const CONFIRMATION = { report: { confirmedDefectKeys: ['item:item-2'] } };

test('the first signature keeps the status draft', async () => {
  const { device, reports } = await startStorage(buildSignableReport());
  await reports.addSignature(buildSignature('customer'));
  expect(await loadAfterRestart(device, REPORT_ID)).toMatchObject({
    report: { status: 'draft' },
    signatures: [buildSignature('customer')],
  });
});

test('the second signature completes the report', async () => {
  const { device, reports } = await startStorage(buildSignableReport());
  await reports.addSignature(buildSignature('inspector'));
  await reports.addSignature(buildSignature('customer'));
  expect((await loadAfterRestart(device, REPORT_ID)).report.status).toBe('completed');
});

test('a role signs only once', async () => {
  const details = buildSignableReport({ signatures: [buildSignature()] });
  const { reports } = await startStorage(details);
  const signing = reports.addSignature(buildSignature('inspector', { id: 'second' }));
  await expect(signing).rejects.toMatchObject({ code: 'report_changed' });
  expect(await reports.loadReport(REPORT_ID)).toEqual(details);
});

test('signing a deleted report rejects with report_changed', async () => {
  const { reports } = await startStorage();
  await expect(reports.addSignature(buildSignature())).rejects.toMatchObject({
    code: 'report_changed',
  });
});

test.each([
  ['an unset item', { checklistItems: buildChecklist({ 'item-2': { verdict: 'unset' } }) }, {}],
  ['no string', { strings: [] }, {}],
  ['no result', { report: { result: 'none' } }, {}],
  ['"Passed" and an unconfirmed failed item', FAILED_ITEM, {}],
  ['"Passed" and an unconfirmed flagged string', { strings: [buildString({ vocV: 340 })] }, {}],
  ['a blank name', {}, { printedName: ' ' }],
  ['an empty path', {}, { svgPath: '' }],
])('signing is blocked with %s', async (_name, rows, signatureFields) => {
  const { reports } = await startStorage(buildSignableReport(rows));
  const signing = reports.addSignature(buildSignature('inspector', signatureFields));
  await expect(signing).rejects.toMatchObject({ code: 'signing_blocked' });
  expect((await reports.loadReport(REPORT_ID)).signatures).toEqual([]);
});

test('"Passed" can be signed with a confirmed defect', async () => {
  const { reports } = await startStorage(buildSignableReport({ ...FAILED_ITEM, ...CONFIRMATION }));
  await expect(reports.addSignature(buildSignature())).resolves.toBeUndefined();
});

test('a new defect queued just before the signature blocks it', async () => {
  const { reports } = await startStorage(buildSignableReport({ ...FAILED_ITEM, ...CONFIRMATION }));
  void reports.saveEdits(REPORT_ID, [buildUpdate('strings', 'string-1', { polarityOk: false })]);
  await expect(reports.addSignature(buildSignature())).rejects.toMatchObject({
    code: 'signing_blocked',
  });
});

describe('reopening', () => {
  const details = buildCompletedReport({ photos: [buildPhoto()], report: FINAL_FILE_FIELDS });

  test('returns the report to an unsigned draft', async () => {
    const { device, reports } = await startStorage(details);
    await reports.reopenReport(REPORT_ID);
    expect(await loadAfterRestart(device, REPORT_ID)).toEqual(
      buildSignableReport({ photos: [buildPhoto()], report: { updatedAt: expect.any(String) } }),
    );
  });

  test('deletes the final and draft files and keeps the photos', async () => {
    const { device, reports } = await startStorage(details);
    device.storedFiles.set(`${getDraftDirectory(REPORT_ID)}/report.html`, 'draft');
    await reports.reopenReport(REPORT_ID);
    const { fileUri } = buildPhoto();
    expect(device.listStoredFiles()).toEqual([fileUri, getThumbnailPath(fileUri)]);
  });

  test('allows edits again', async () => {
    const { reports } = await startStorage(details);
    await reports.reopenReport(REPORT_ID);
    const saving = reports.saveEdits(REPORT_ID, [buildReportEdit({ remarks: 'corrected' })]);
    await expect(saving).resolves.toBeUndefined();
  });
});
