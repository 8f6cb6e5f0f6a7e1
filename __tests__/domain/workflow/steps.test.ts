import { findNextStepId, getSteps, isInspectionFinished } from '@/domain/workflow/steps';
import {
  buildChecklist,
  buildCompletedReport,
  buildInverter,
  buildNewReport,
  buildPhoto,
  buildProfile,
  buildSignableReport,
  buildSignature,
  buildString,
  buildUnmeasuredString,
} from '@/test/builders';

function getStatuses(details) {
  return Object.fromEntries(
    getSteps(details, buildProfile()).map(({ id, status }) => [id, status]),
  );
}

describe('getSteps', () => {
  it('starts no step with prefilled values', () => {
    expect(Object.values(getStatuses(buildNewReport()))).toEqual(Array(6).fill('not_started'));
  });

  it('counts what each step of a new report lacks', () => {
    const steps = getSteps(buildNewReport(), buildProfile());
    expect(steps.map(({ missingCount }) => missingCount)).toEqual([7, 26, 1, 1, 2, 1]);
  });

  it.each([
    ['system-data', 'an optional field', { report: { gridRef: 'EA-1' } }],
    ['system-data', 'another inspection date', { report: { inspectionDate: '2027-01-07' } }],
    ['system-data', 'another inspection type', { report: { inspectionType: 'periodic' } }],
    ['system-data', 'an inverter', { inverters: [buildInverter()] }],
    ['visual-inspection', 'a photo', { photos: [buildPhoto()] }],
    ['measurements', 'the weather', { report: { weather: 'Clear' } }],
    ['measurements', 'another instrument', { report: { instrumentModel: 'PV-3' } }],
    ['result', 'remarks', { report: { remarks: 'Roof access by ladder' } }],
    ['signatures', 'one signature', { signatures: [buildSignature()] }],
  ])('puts %s in progress with %s', (stepId, _description, changes) => {
    expect(getStatuses(buildNewReport(changes))[stepId]).toBe('in_progress');
  });

  it('completes the first four steps of a report that is ready to sign', () => {
    const expectedStatuses = [...Array(4).fill('complete'), 'not_started', 'not_started'];
    expect(Object.values(getStatuses(buildSignableReport()))).toEqual(expectedStatuses);
  });

  it.each([
    [null, 'in_progress'],
    ['reports/1/report.pdf', 'complete'],
  ])('reports the PDF step with pdfUri %s as %s', (pdfUri, status) => {
    expect(getStatuses(buildCompletedReport({ report: { pdfUri } })).pdf).toBe(status);
  });
});

describe('findNextStepId', () => {
  const WITHOUT_CITY = { report: { siteCity: '' } };
  const signedOnce = buildSignableReport({ ...WITHOUT_CITY, signatures: [buildSignature()] });

  it.each([
    ['system-data', 'a new report', buildNewReport()],
    ['measurements', 'an open string', buildSignableReport({ strings: [buildUnmeasuredString()] })],
    ['signatures', 'a report that is ready to sign', buildSignableReport()],
    ['signatures', 'a locked report with a missing field', signedOnce],
    ['pdf', 'a completed report with a missing field', buildCompletedReport(WITHOUT_CITY)],
  ])('is %s for %s', (stepId, _description, details) => {
    expect(findNextStepId(details, getSteps(details, buildProfile()))).toBe(stepId);
  });
});

describe('isInspectionFinished', () => {
  it.each([
    [true, 'everything is assessed', {}],
    [true, 'a measured string is flagged', { strings: [buildString({ vocV: 300 })] }],
    [false, 'there is no string', { strings: [] }],
    [false, 'a string is open', { strings: [buildUnmeasuredString()] }],
    [
      false,
      'a flagged string lacks readings',
      { strings: [buildUnmeasuredString({ polarityOk: false })] },
    ],
    [
      false,
      'an item is unset',
      { checklistItems: buildChecklist({ 'item-3': { verdict: 'unset' } }) },
    ],
  ])('is %s when %s', (isFinished, _description, rows) => {
    expect(isInspectionFinished(buildSignableReport(rows))).toBe(isFinished);
  });
});
