import { applyEdits } from '@/domain/editing/applyEdits';
import { completeStringChanges, createModuleSpecEdits } from '@/domain/editing/dependentEdits';
import { buildModuleSpec, buildSignableReport, buildUnmeasuredString } from '@/test/builders';

/** The string starts with 10 modules of 40 V, for which 500 V is recommended. */
function editString(...changesInOrder) {
  const details = buildSignableReport();
  return changesInOrder.reduce(
    (measurement, changes) => ({
      ...measurement,
      ...completeStringChanges(details, measurement, changes),
    }),
    buildUnmeasuredString(),
  );
}

describe('the test voltage of an edited string', () => {
  it.each([
    [2, 250],
    [10, 500],
    [11, 1000],
    [null, 1000],
  ])('follows the recommendation for %s modules', (moduleCount, voltageV) => {
    expect(editString({ moduleCount }).insTestVoltageV).toBe(voltageV);
  });

  it('keeps following after a reading other than insulation', () => {
    expect(editString({ vocV: 376 }, { moduleCount: 11 }).insTestVoltageV).toBe(1000);
  });

  it.each([{ insTestVoltageV: 500 }, { insPosMOhm: 150 }, { insNegMOhm: 0 }])(
    'stops following after %j',
    (changes) => {
      expect(editString(changes, { moduleCount: 11 }).insTestVoltageV).toBe(500);
    },
  );

  it('takes the recommendation for a module count that arrives with the insulation value', () => {
    expect(editString({ moduleCount: 11, insPosMOhm: 150 }).insTestVoltageV).toBe(1000);
  });
});

describe('createModuleSpecEdits', () => {
  function raiseVoc(stringChanges) {
    const details = buildSignableReport({
      moduleSpecs: [buildModuleSpec(), buildModuleSpec({ id: 'module-2' })],
      strings: [buildUnmeasuredString(stringChanges)],
    });
    return applyEdits(details, createModuleSpecEdits(details, 'module-1', { vocStcV: 50 }));
  }

  it('changes the module type', () => {
    expect(raiseVoc({}).moduleSpecs.map(({ vocStcV }) => vocStcV)).toEqual([50, 40]);
  });

  it.each([
    [1000, 'that follows the recommendation', {}],
    [500, 'whose test voltage was chosen', { isTestVoltageChosen: true }],
    [500, 'of another module type', { moduleSpecId: 'module-2' }],
  ])('leaves %d V on a string %s', (voltageV, _description, stringChanges) => {
    expect(raiseVoc(stringChanges).strings[0].insTestVoltageV).toBe(voltageV);
  });
});
