import { getPdfFileName, getReportReference } from '@/pdf/reportIdentity';
import { buildNewReport } from '@/test/builders';

test('the reference is the start of the id', () => {
  expect(getReportReference(buildNewReport().report)).toBe('7F3A-21C9');
});

test.each([
  ['Frankfurt/Oder', 'Frankfurt-Oder'],
  ['München', 'Muenchen'],
  [' Halle (Saale) ', 'Halle-Saale'],
  ['../..', 'Site'],
  ['東京', 'Site'],
  ['', 'Site'],
  ['ü'.repeat(200), 'ue'.repeat(30)],
])('the file name reduces the city "%s" to %s', (siteCity, expectedCity) => {
  const { report } = buildNewReport({ report: { siteCity } });
  expect(getPdfFileName(report)).toBe(`Report_${expectedCity}_2027-01-08.pdf`);
});
