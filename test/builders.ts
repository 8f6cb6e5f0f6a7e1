import { createReport } from '@/domain/editing/createReport';
import { createLocalization } from '@/utils/localization';

export const REPORT_ID = '7f3a21c9-0000-4000-8000-000000000000';
export const ENGLISH_LOCALE = { languageCodes: ['en'], regionCode: 'GB', decimalSeparator: '.' };
export const GERMAN_LOCALE = { languageCodes: ['de'], regionCode: 'DE', decimalSeparator: ',' };

export function buildLocalization(deviceLocale = ENGLISH_LOCALE) {
  return createLocalization('system', deviceLocale);
}

export function buildProfile(overrides = {}) {
  return {
    id: 'profile',
    name: 'Daniel Roth',
    company: 'Roth Solartechnik GmbH',
    qualification: 'Master electrician',
    logoUri: null,
    instrumentMake: 'Meterline',
    instrumentModel: 'PV-2',
    instrumentSerial: '88214',
    calibrationDate: '2026-03-12',
    ...overrides,
  };
}

export function buildModuleSpec(overrides = {}) {
  return {
    id: 'module-1',
    reportId: REPORT_ID,
    sortIndex: 0,
    manufacturer: 'Solaris',
    model: 'SN-400',
    pmaxW: 400,
    vocStcV: 40,
    iscStcA: 10,
    betaVocPctPerK: -0.3,
    quantity: 10,
    ...overrides,
  };
}

export function buildInverter(overrides = {}) {
  return {
    id: 'inverter-1',
    reportId: REPORT_ID,
    sortIndex: 0,
    manufacturer: 'Voltaro',
    model: 'VX 10',
    serial: 'VX-1001',
    ratedAcKw: 10,
    mpptCount: 2,
    ...overrides,
  };
}

/** A string that measures exactly the expected 376 V and 8 A of `buildModuleSpec`. */
export function buildString(overrides = {}) {
  return {
    id: 'string-1',
    reportId: REPORT_ID,
    sortIndex: 0,
    inverterId: 'inverter-1',
    mppt: 1,
    label: '1.1.1',
    moduleSpecId: 'module-1',
    moduleCount: 10,
    polarityOk: true,
    vocV: 376,
    iscA: 8,
    irradianceWm2: 800,
    moduleTempC: 45,
    insTestVoltageV: 500,
    isTestVoltageChosen: true,
    insPosMOhm: 199,
    insPosIsOverRange: true,
    insNegMOhm: 199,
    insNegIsOverRange: true,
    earthContinuityOhm: 0.2,
    ...overrides,
  };
}

export function buildUnmeasuredString(overrides = {}) {
  return buildString({
    polarityOk: null,
    vocV: null,
    iscA: null,
    irradianceWm2: null,
    moduleTempC: null,
    isTestVoltageChosen: false,
    insPosMOhm: null,
    insPosIsOverRange: false,
    insNegMOhm: null,
    insNegIsOverRange: false,
    earthContinuityOhm: null,
    ...overrides,
  });
}

export function buildPhoto(overrides = {}) {
  return {
    id: 'photo-1',
    reportId: REPORT_ID,
    sortIndex: 0,
    checklistItemId: 'item-1',
    fileUri: `reports/${REPORT_ID}/photos/photo-1.jpg`,
    caption: '',
    takenAt: '2027-01-08T10:15:00+01:00',
    widthPx: 1536,
    heightPx: 2048,
    ...overrides,
  };
}

export function buildSignature(role = 'inspector', overrides = {}) {
  return {
    id: `signature-${role}`,
    reportId: REPORT_ID,
    role,
    printedName: role === 'inspector' ? 'Daniel Roth' : 'Katrin Berger',
    svgPath: 'M40 200Q120 40 200 160L420 120',
    viewBox: '0 0 600 280',
    signedAt: '2027-01-08T14:32:00+01:00',
    ...overrides,
  };
}

/** A new report whose checklist items have the ids `item-1` to `item-26`. */
export function buildNewReport({ report = {}, ...rows } = {}) {
  let idCount = 0;
  const details = createReport({
    now: new Date(2027, 0, 8, 9),
    language: 'en',
    instrument: buildProfile(),
    generateId: () => (idCount++ === 0 ? REPORT_ID : `item-${idCount - 1}`),
  });
  return { ...details, ...rows, report: { ...details.report, ...report } };
}

/** All template items as passed, with `changesById` applied to single items. */
export function buildChecklist(changesById = {}) {
  return buildNewReport().checklistItems.map((item) => ({
    ...item,
    verdict: 'pass',
    ...changesById[item.id],
  }));
}

/** A report without defects or missing fields, ready for the first signature. */
export function buildSignableReport({ report = {}, ...rows } = {}) {
  return buildNewReport({
    moduleSpecs: [buildModuleSpec()],
    inverters: [buildInverter()],
    checklistItems: buildChecklist(),
    strings: [buildString()],
    ...rows,
    report: {
      customerName: 'Katrin Berger',
      customerContact: 'k.berger@example.com',
      siteStreet: 'Lindenstraße 14',
      sitePostcode: '79104',
      siteCity: 'Freiburg',
      peakPowerKwp: 4,
      result: 'passed',
      ...report,
    },
  });
}

export function buildCompletedReport({ report = {}, ...rows } = {}) {
  return buildSignableReport({
    signatures: [buildSignature('inspector'), buildSignature('customer')],
    ...rows,
    report: { status: 'completed', ...report },
  });
}
