import {
  buildChecklist,
  buildCompletedReport,
  buildModuleSpec,
  buildNewReport,
  buildPhoto,
  buildSignableReport,
  buildString,
} from '@/test/builders';

import { renderReport } from './support/renderReport';

const FAILED_CHECKLIST = buildChecklist({ 'item-4': { verdict: 'fail', note: 'Sharp edge' } });

test('missing values print as not recorded', () => {
  expect(renderReport(buildNewReport()).text).toContain('Customer not recorded');
});

test('both signatures print with name, role and time', () => {
  const [firstPage] = renderReport(buildCompletedReport()).pageTexts;
  expect(firstPage).toContain('Daniel Roth, Inspector Signed 8 Jan 2027, 14:32 (UTC+1)');
  expect(firstPage).toContain('Katrin Berger, Customer Signed 8 Jan 2027, 14:32 (UTC+1)');
});

test('a defect names its photos, which are numbered in checklist order', () => {
  const photos = [
    buildPhoto({ id: 'taken-first', checklistItemId: 'item-4' }),
    buildPhoto({ id: 'taken-second', checklistItemId: 'item-1' }),
    buildPhoto({ id: 'taken-third', checklistItemId: 'item-4' }),
  ];
  const { text } = renderReport(buildSignableReport({ checklistItems: FAILED_CHECKLIST, photos }));
  expect(text).toContain('Sharp edge Check item 4 · Photos 2, 3');
});

test('a low Voc in weak light states the irradiance', () => {
  const strings = [buildString({ vocV: 352, irradianceWm2: 250 })];
  const { text } = renderReport(buildSignableReport({ strings }));
  expect(text).toContain('Measured at 250 W/m²; weak light lowers Voc');
});

test('a confirmed override is noted', () => {
  const report = { confirmedDefectKeys: ['item:item-4'] };
  const { text } = renderReport(buildSignableReport({ checklistItems: FAILED_CHECKLIST, report }));
  expect(text).toContain('The inspector confirmed the result “Passed” despite 1 defect.');
});

test('an unconfirmed override is not called confirmed', () => {
  const { text } = renderReport(buildSignableReport({ checklistItems: FAILED_CHECKLIST }));
  expect(text).toContain('The inspector has not confirmed the result “Passed”');
});

test('no override note prints once the defects are gone', () => {
  const details = buildSignableReport({ report: { confirmedDefectKeys: ['item:item-4'] } });
  expect(renderReport(details).text).not.toContain('confirmed the result');
});

test('the key figures show no partial module count', () => {
  const moduleSpecs = [buildModuleSpec(), buildModuleSpec({ id: 'module-2', quantity: null })];
  expect(renderReport(buildSignableReport({ moduleSpecs })).text).toContain('4 kWp 1 inverter');
});

test('a differing computed peak power is pointed out', () => {
  const { text } = renderReport(buildSignableReport({ report: { peakPowerKwp: 9 } }));
  expect(text).toContain(
    'entered: 9 kWp · computed from the modules: 4 kWp The computed peak power differs',
  );
});

test('long remarks continue under a repeated heading', () => {
  const { pageTexts } = renderReport(
    buildSignableReport({ report: { remarks: 'Line\n'.repeat(60) } }),
  );
  expect(pageTexts[1]).toContain('Remarks (continued) Line');
});
