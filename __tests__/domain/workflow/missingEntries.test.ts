import {
  findMissingMeasurements,
  findMissingSystemData,
  findMissingVerdicts,
} from '@/domain/workflow/missingEntries';
import {
  buildChecklist,
  buildInverter,
  buildModuleSpec,
  buildNewReport,
  buildSignableReport,
  buildString,
  buildUnmeasuredString,
} from '@/test/builders';

function listNames(entries) {
  return entries.map(({ kind, fieldName }) => fieldName ?? kind);
}

describe('findMissingSystemData', () => {
  it('lists the required entries of a new report', () => {
    expect(listNames(findMissingSystemData(buildNewReport()))).toEqual([
      'customerName',
      'siteStreet',
      'sitePostcode',
      'siteCity',
      'peakPowerKwp',
      'no_module_specs',
      'no_inverters',
    ]);
  });

  it('treats white space as missing', () => {
    const details = buildSignableReport({ report: { siteCity: '  ' } });
    expect(listNames(findMissingSystemData(details))).toEqual(['siteCity']);
  });

  it('treats 0 as entered', () => {
    const details = buildSignableReport({ moduleSpecs: [buildModuleSpec({ betaVocPctPerK: 0 })] });
    expect(findMissingSystemData(details)).toEqual([]);
  });

  it('names the module type that lacks a field', () => {
    const moduleSpecs = [buildModuleSpec(), buildModuleSpec({ id: 'module-2', pmaxW: null })];
    expect(findMissingSystemData(buildSignableReport({ moduleSpecs }))).toEqual([
      { kind: 'module_field', rowId: 'module-2', rowNumber: 2, fieldName: 'pmaxW' },
    ]);
  });

  it('names the inverter that lacks a field', () => {
    const inverters = [buildInverter({ serial: '' })];
    expect(findMissingSystemData(buildSignableReport({ inverters }))).toEqual([
      { kind: 'inverter_field', rowId: 'inverter-1', rowNumber: 1, fieldName: 'serial' },
    ]);
  });
});

describe('findMissingVerdicts', () => {
  it('counts N/A and Fail as assessed', () => {
    const checklistItems = buildChecklist({
      'item-1': { verdict: 'na' },
      'item-2': { verdict: 'fail' },
      'item-3': { verdict: 'unset' },
    });
    const entries = findMissingVerdicts(buildSignableReport({ checklistItems }));
    expect(entries.map(({ item }) => item.id)).toEqual(['item-3']);
  });
});

describe('findMissingMeasurements', () => {
  it('requires the make and model of the instrument, but not its serial number', () => {
    const report = { instrumentMake: '', instrumentModel: '', instrumentSerial: '' };
    const entries = findMissingMeasurements(buildSignableReport({ report }));
    expect(listNames(entries)).toEqual(['instrumentMake', 'instrumentModel']);
  });

  it('requires every reading except earth continuity', () => {
    const details = buildSignableReport({ strings: [buildUnmeasuredString()] });
    expect(listNames(findMissingMeasurements(details))).toEqual([
      'irradianceWm2',
      'moduleTempC',
      'polarityOk',
      'vocV',
      'iscA',
      'insPosMOhm',
      'insNegMOhm',
    ]);
  });

  it('treats reversed polarity as entered', () => {
    const details = buildSignableReport({ strings: [buildString({ polarityOk: false })] });
    expect(findMissingMeasurements(details)).toEqual([]);
  });
});
