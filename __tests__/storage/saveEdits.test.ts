import { applyEdits } from '@/domain/editing/applyEdits';
import {
  buildInverter,
  buildModuleSpec,
  buildPhoto,
  buildSignableReport,
  buildUnmeasuredString,
  REPORT_ID,
} from '@/test/builders';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import {
  buildCustomItem,
  buildDelete,
  buildInsert,
  buildReportEdit,
  buildUpdate,
} from '@/test/storageBuilders';

const EDITS = [
  ['a report field', buildReportEdit({ peakPowerKwp: 9.68, gridRef: null })],
  ['confirmed defects', buildReportEdit({ confirmedDefectKeys: ['item:item-1', 'item:item-2'] })],
  ['a new module type', buildInsert('moduleSpecs', buildModuleSpec({ id: 'new', sortIndex: 1 }))],
  ['a new inverter', buildInsert('inverters', buildInverter({ id: 'new', sortIndex: 1 }))],
  ['a new custom item', buildInsert('checklistItems', buildCustomItem())],
  ['a new string', buildInsert('strings', buildUnmeasuredString({ id: 'new', sortIndex: 1 }))],
  ['a module value', buildUpdate('moduleSpecs', 'module-1', { betaVocPctPerK: -0.27 })],
  ['an empty MPPT count', buildUpdate('inverters', 'inverter-1', { mpptCount: null })],
  ['a verdict', buildUpdate('checklistItems', 'item-3', { verdict: 'fail', group: 'ac' })],
  ['a false value', buildUpdate('strings', 'string-1', { polarityOk: false })],
  ['a zero', buildUpdate('strings', 'string-1', { insPosMOhm: 0 })],
  ['an unrounded number', buildUpdate('strings', 'string-1', { iscA: 0.1 + 0.2 })],
  ['a caption', buildUpdate('photos', 'photo-1', { caption: 'Junction box' })],
  ['a deletion', buildDelete('strings', 'string-1')],
];

const details = buildSignableReport({ photos: [buildPhoto()] });

describe.each(EDITS)('%s', (_name, edit) => {
  test('survives a restart and equals the cached result', async () => {
    const { device, reports } = await startStorage(details);
    await reports.saveEdits(REPORT_ID, [edit]);
    const expected = applyEdits(details, [edit]);
    expect(await loadAfterRestart(device, REPORT_ID)).toEqual({
      ...expected,
      report: { ...expected.report, updatedAt: expect.any(String) },
    });
  });

  test('takes one statement', async () => {
    const { device, reports } = await startStorage(details);
    await reports.saveEdits(REPORT_ID, [edit]);
    expect(device.statementLog).toHaveLength(1);
  });

  test('sets updatedAt', async () => {
    jest.useFakeTimers({ now: new Date('2027-03-04T05:06:07.089Z') });
    const { reports } = await startStorage(details);
    await reports.saveEdits(REPORT_ID, [edit]);
    const { report } = await reports.loadReport(REPORT_ID);
    expect(report.updatedAt).toBe('2027-03-04T05:06:07.089Z');
  });
});

afterEach(() => jest.useRealTimers());

test.each([
  '01067',
  '1e3',
  '1.50',
  '',
  ' a ',
  `O'Neil "x"; --`,
  'a\r\nb\n',
  '☀️👩‍🔧 Größe',
  '?',
  'null',
])('text %j round-trips exactly', async (text) => {
  const { device, reports } = await startStorage(details);
  await reports.saveEdits(REPORT_ID, [buildReportEdit({ sitePostcode: text })]);
  expect((await loadAfterRestart(device, REPORT_ID)).report.sitePostcode).toBe(text);
});

test('overlapping calls are written in call order', async () => {
  const { reports } = await startStorage(details);
  await Promise.all([
    reports.saveEdits(REPORT_ID, [
      buildReportEdit({ weather: 's' }),
      buildReportEdit({ weather: 'su' }),
    ]),
    reports.saveEdits(REPORT_ID, [buildReportEdit({ weather: 'sun' })]),
  ]);
  expect((await reports.loadReport(REPORT_ID)).report.weather).toBe('sun');
});

test('a refused edit rolls back the others of its call', async () => {
  const { reports } = await startStorage(details);
  const edits = [buildReportEdit({ weather: 'sun' }), buildDelete('inverters', 'inverter-1')];
  await expect(reports.saveEdits(REPORT_ID, edits)).rejects.toThrow();
  expect(await reports.loadReport(REPORT_ID)).toEqual(details);
});

test.each([
  ['an unknown column', buildReportEdit({ colour: 'red' })],
  ['the status', buildReportEdit({ status: 'completed' })],
  ['the id of a row', buildUpdate('strings', 'string-1', { id: 'other' })],
  ['the file of a photo', buildUpdate('photos', 'photo-1', { fileUri: 'other.jpg' })],
  ['a deleted row', buildUpdate('strings', 'deleted', { vocV: 1 })],
])('a change to %s is ignored', async (_name, edit) => {
  const { reports } = await startStorage(details);
  await reports.saveEdits(REPORT_ID, [edit]);
  expect(await reports.loadReport(REPORT_ID)).toEqual(details);
});

test('an edit cannot reach a row of another report', async () => {
  const { reports } = await startStorage(details);
  await reports.saveEdits('other-report', [buildDelete('strings', 'string-1')]);
  expect(await reports.loadReport(REPORT_ID)).toEqual(details);
});
