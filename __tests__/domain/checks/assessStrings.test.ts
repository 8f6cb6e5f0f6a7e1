import { assessString, assessStrings, countStringStatuses } from '@/domain/checks/assessStrings';
import { buildInverter, buildModuleSpec, buildSignableReport, buildString } from '@/test/builders';

describe('assessString', () => {
  it.each([
    ['ok', 'every check passes', {}, {}],
    ['ok', 'earth continuity is missing', { earthContinuityOhm: null }, {}],
    ['ok', 'the light is too weak to compare Isc', { irradianceWm2: 300 }, {}],
    ['open', 'a required field is missing', { insNegMOhm: null }, {}],
    ['open', 'Isc is missing in weak light', { irradianceWm2: 300, iscA: null }, {}],
    ['open', 'module data is missing', {}, { iscStcA: null }],
    ['open', 'iscStcA is missing in weak light', { irradianceWm2: 300 }, { iscStcA: null }],
    ['flagged', 'a check fails', { vocV: 300 }, {}],
    ['flagged', 'a check fails and a field is missing', { polarityOk: false, vocV: null }, {}],
  ])('is %s when %s', (status, _description, stringChanges, moduleChanges) => {
    const assessment = assessString(buildModuleSpec(moduleChanges), buildString(stringChanges));
    expect(assessment.status).toBe(status);
  });
});

describe('assessStrings', () => {
  it('orders strings by inverter, MPPT and creation', () => {
    const details = buildSignableReport({
      inverters: [buildInverter(), buildInverter({ id: 'inverter-2', sortIndex: 1 })],
      strings: [
        buildString({ label: '2.1.1', inverterId: 'inverter-2', sortIndex: 0 }),
        buildString({ label: '1.2.1', mppt: 2, sortIndex: 1 }),
        buildString({ label: '1.1.1', sortIndex: 2 }),
        buildString({ label: '1.1.2', sortIndex: 3 }),
      ],
    });
    const labels = assessStrings(details).map(({ measurement }) => measurement.label);
    expect(labels).toEqual(['1.1.1', '1.1.2', '1.2.1', '2.1.1']);
  });

  it('checks each string against its own module type', () => {
    const details = buildSignableReport({
      moduleSpecs: [buildModuleSpec(), buildModuleSpec({ id: 'module-2', vocStcV: 50 })],
      strings: [buildString(), buildString({ moduleSpecId: 'module-2', sortIndex: 1 })],
    });
    expect(assessStrings(details).map(({ status }) => status)).toEqual(['ok', 'flagged']);
  });
});

describe('countStringStatuses', () => {
  it('counts the strings of each status', () => {
    const strings = [buildString(), buildString(), buildString({ vocV: null })];
    const assessments = assessStrings(buildSignableReport({ strings }));
    expect(countStringStatuses(assessments)).toEqual({ ok: 2, flagged: 0, open: 1 });
  });
});
