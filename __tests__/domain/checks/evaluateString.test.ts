import { evaluateString } from '@/domain/checks/evaluateString';
import { buildModuleSpec, buildString } from '@/test/builders';

function evaluateChanges(stringChanges, moduleChanges = {}) {
  return evaluateString(buildModuleSpec(moduleChanges), buildString(stringChanges));
}

describe('Voc', () => {
  it('corrects the expected value for module temperature', () => {
    expect(evaluateChanges({ moduleTempC: -5 }).expectedVocV).toBeCloseTo(436, 9);
  });

  it('signs the deviation', () => {
    expect(evaluateChanges({ vocV: 338.4 }).voc.deviationPct).toBeCloseTo(-10, 9);
  });

  it.each([357.2, 394.8])('does not flag %d V, exactly 5 percent off', (vocV) => {
    expect(evaluateChanges({ vocV }).flags).toEqual([]);
  });

  it.each([357.19, 394.81, 0])('flags %d V', (vocV) => {
    expect(evaluateChanges({ vocV }).flags).toEqual(['voc_deviation']);
  });

  it.each([
    ['module_data_missing', {}, { vocStcV: null }],
    ['module_data_missing', {}, { betaVocPctPerK: null }],
    ['module_count_missing', { moduleCount: null }, {}],
    ['temperature_missing', { moduleTempC: null }, {}],
    ['expected_value_zero', {}, { vocStcV: 0 }],
    ['reading_missing', { vocV: null }, {}],
  ])('is not evaluated with reason %s for %j %j', (reason, stringChanges, moduleChanges) => {
    const { voc } = evaluateChanges(stringChanges, moduleChanges);
    expect(voc).toMatchObject({ status: 'not_evaluated', reason });
  });

  it('has an expected value before the reading is entered', () => {
    expect(evaluateChanges({ vocV: null }).expectedVocV).toBeCloseTo(376, 9);
  });
});

describe('Isc', () => {
  it.each([7.2, 8.8])('does not flag %d A, exactly 10 percent off', (iscA) => {
    expect(evaluateChanges({ iscA }).flags).toEqual([]);
  });

  it.each([7.19, 8.81])('flags %d A', (iscA) => {
    expect(evaluateChanges({ iscA }).flags).toEqual(['isc_deviation']);
  });

  it('is compared at exactly 400 W/m²', () => {
    const evaluation = evaluateChanges({ irradianceWm2: 400 });
    expect(evaluation).toMatchObject({ expectedIscA: 4, isIrradianceTooLow: false });
  });

  it('is not compared below 400 W/m²', () => {
    const evaluation = evaluateChanges({ irradianceWm2: 399.9 });
    expect(evaluation).toMatchObject({ expectedIscA: null, isIrradianceTooLow: true, flags: [] });
  });

  it.each([
    ['irradiance_missing', { irradianceWm2: null }, {}],
    ['irradiance_too_low', { irradianceWm2: 0 }, {}],
    ['module_data_missing', {}, { iscStcA: null }],
    ['expected_value_zero', {}, { iscStcA: 0 }],
    ['reading_missing', { iscA: null }, {}],
  ])('is not evaluated with reason %s', (reason, stringChanges, moduleChanges) => {
    const { isc } = evaluateChanges(stringChanges, moduleChanges);
    expect(isc).toMatchObject({ status: 'not_evaluated', reason });
  });
});

describe('insulation', () => {
  it.each([
    [250, 0.5, 'ok'],
    [250, 0.49, 'flagged'],
    [500, 1, 'ok'],
    [500, 0.99, 'flagged'],
    [1000, 1, 'ok'],
    [1000, 0.99, 'flagged'],
    [1000, null, 'not_evaluated'],
  ])('at %d V with %p MΩ is %s', (insTestVoltageV, insPosMOhm, status) => {
    expect(evaluateChanges({ insTestVoltageV, insPosMOhm }).insulationPositive).toBe(status);
  });

  it.each([
    ['insPosMOhm', 'insulation_positive'],
    ['insNegMOhm', 'insulation_negative'],
  ])('flags only the pole of %s', (fieldName, flag) => {
    expect(evaluateChanges({ [fieldName]: 0 }).flags).toEqual([flag]);
  });

  it('compares the number of an over-range reading', () => {
    const evaluation = evaluateChanges({ insPosMOhm: 0.5, insPosIsOverRange: true });
    expect(evaluation.insulationPositive).toBe('flagged');
  });
});

describe('polarity', () => {
  it('is flagged when reversed', () => {
    expect(evaluateChanges({ polarityOk: false }).flags).toEqual(['polarity']);
  });

  it('is not evaluated while unset', () => {
    expect(evaluateChanges({ polarityOk: null }).polarity).toBe('not_evaluated');
  });
});
