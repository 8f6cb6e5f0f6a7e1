import { randomUUID } from 'node:crypto';

import checklistTemplate from '@/constants/checklistTemplate.json';
import { createReport, duplicateReport } from '@/domain/editing/createReport';
import { buildCompletedReport, buildPhoto, buildProfile } from '@/test/builders';

const OPTIONS = {
  now: new Date(2028, 4, 2, 9),
  language: 'en',
  instrument: buildProfile({ instrumentModel: 'PV-3' }),
  generateId: randomUUID,
};

describe('createReport', () => {
  it('starts as a draft dated today, without a result or a peak power', () => {
    expect(createReport(OPTIONS).report).toMatchObject({
      status: 'draft',
      inspectionDate: '2028-05-02',
      result: 'none',
      peakPowerKwp: null,
    });
  });

  it("takes the profile's instrument", () => {
    expect(createReport(OPTIONS).report.instrumentModel).toBe('PV-3');
  });

  it.each(['en', 'de'])('copies the template in the language %s, without verdicts', (language) => {
    expect(createReport({ ...OPTIONS, language }).checklistItems).toMatchObject(
      checklistTemplate.map(({ text }) => ({ text: text[language], verdict: 'unset' })),
    );
  });
});

describe('duplicateReport', () => {
  const SYSTEM_DATA = {
    customerName: 'Jonas Müller',
    customerContact: '0761 1234',
    siteStreet: 'Am Hang 2',
    sitePostcode: '79312',
    siteCity: 'Emmendingen',
    inspectionType: 'periodic',
    commissioningDate: '2022-10-24',
    gridRef: 'EA-1',
    peakPowerKwp: 4,
  };
  const FINDINGS = {
    weather: 'Clear',
    remarks: 'Loose clamp',
    confirmedDefectKeys: ['item:item-1'],
    nextInspectionDate: '2031-01-08',
    pdfUri: 'reports/1/report.pdf',
  };
  const source = buildCompletedReport({
    report: { ...SYSTEM_DATA, ...FINDINGS },
    photos: [buildPhoto()],
  });
  const duplicate = duplicateReport(source, OPTIONS);

  it('is a new report apart from the customer, site and system fields', () => {
    const { report } = createReport(OPTIONS);
    expect(duplicate.report).toEqual({ ...report, ...SYSTEM_DATA, id: duplicate.report.id });
  });

  it.each(['moduleSpecs', 'inverters'])('copies %s under new ids', (collection) => {
    const [row] = source[collection];
    expect(duplicate[collection]).toEqual([
      { ...row, id: expect.not.stringContaining(row.id), reportId: duplicate.report.id },
    ]);
  });

  it('has no strings, photos or signatures', () => {
    expect(duplicate).toMatchObject({ strings: [], photos: [], signatures: [] });
  });

  it('has a checklist without verdicts', () => {
    expect(duplicate.checklistItems.map(({ verdict }) => verdict)).toEqual(Array(26).fill('unset'));
  });
});
