import { buildInverter, buildSignableReport, buildString, REPORT_ID } from '@/test/builders';
import { startStorage } from '@/test/startStorage';
import { buildDelete, buildInsert, buildUpdate } from '@/test/storageBuilders';

const details = buildSignableReport({ strings: [buildString({ mppt: 2 })] });

test.each([
  ['deleting a used inverter', 'row_in_use', buildDelete('inverters', 'inverter-1')],
  ['deleting a used module type', 'row_in_use', buildDelete('moduleSpecs', 'module-1')],
  [
    'an MPPT count below a used MPPT',
    'row_in_use',
    buildUpdate('inverters', 'inverter-1', { mpptCount: 1 }),
  ],
  ['a duplicate id', 'report_changed', buildInsert('strings', buildString())],
  [
    'a string on a deleted inverter',
    'report_changed',
    buildInsert('strings', buildString({ id: 'new', inverterId: 'deleted' })),
  ],
  [
    'a fractional count',
    'report_changed',
    buildUpdate('strings', 'string-1', { moduleCount: 1.5 }),
  ],
])('%s rejects with %s', async (_name, code, edit) => {
  const { reports } = await startStorage(details);
  await expect(reports.saveEdits(REPORT_ID, [edit])).rejects.toMatchObject({ code });
  expect(await reports.loadReport(REPORT_ID)).toEqual(details);
});

test('an insert into a deleted report rejects with report_changed', async () => {
  const { reports } = await startStorage();
  const saving = reports.saveEdits(REPORT_ID, [buildInsert('inverters', buildInverter())]);
  await expect(saving).rejects.toMatchObject({ code: 'report_changed' });
});

test('an MPPT count equal to the highest used MPPT is stored', async () => {
  const { reports } = await startStorage({
    ...details,
    inverters: [buildInverter({ mpptCount: 4 })],
  });
  await reports.saveEdits(REPORT_ID, [buildUpdate('inverters', 'inverter-1', { mpptCount: 2 })]);
  expect((await reports.loadReport(REPORT_ID)).inverters[0].mpptCount).toBe(2);
});

test('an inverter and a module type can be deleted after their strings', async () => {
  const { reports } = await startStorage(details);
  await reports.saveEdits(REPORT_ID, [
    buildDelete('strings', 'string-1'),
    buildDelete('inverters', 'inverter-1'),
    buildDelete('moduleSpecs', 'module-1'),
  ]);
  expect(await reports.loadReport(REPORT_ID)).toMatchObject({ inverters: [], moduleSpecs: [] });
});
