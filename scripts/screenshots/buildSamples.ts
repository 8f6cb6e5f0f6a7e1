import { buildSampleProfile } from '@/dev/samples/buildSampleProfile';
import { buildSampleReport } from '@/dev/samples/buildSampleReport';
import { createReport } from '@/domain/editing/createReport';
import type { Language } from '@/types/profile';
import type { Report, ReportDetails, StringMeasurement } from '@/types/report';

export type Samples = ReturnType<typeof buildSamples>;

const HALFWAY_VERDICT_COUNT = 9;
const LONG_NAME = 'Wohnungsbaugenossenschaft Sonnenhöhe-Oberschwarzach eG, Bauabschnitt Nord';
const NO_READINGS: Partial<StringMeasurement> = {
  polarityOk: null,
  vocV: null,
  iscA: null,
  irradianceWm2: null,
  moduleTempC: null,
  insPosMOhm: null,
  insPosIsOverRange: false,
  insNegMOhm: null,
  insNegIsOverRange: false,
  earthContinuityOhm: null,
};

/** One inspection at each stage. Only `illustrated` has photos, because storing them is slow. */
export function buildSamples(language: Language) {
  const options = { language, generateId: () => crypto.randomUUID() };
  const residential = buildSampleReport('residential', options);
  const completed = { ...residential, photos: [] };
  const signable = removeSignatures(completed);
  const now = new Date(2027, 0, 10, 9);

  return {
    empty: createReport({ ...options, now, instrument: buildSampleProfile(language) }),
    halfway: removeLaterEntries(signable),
    signable,
    illustrated: { ...signable, photos: residential.photos.slice(0, 7) },
    signedOnce: { ...signable, signatures: completed.signatures.slice(0, 1) },
    completed,
    commercial: removeSignatures({ ...buildSampleReport('commercial', options), photos: [] }),
    longNames: lengthenNames(
      removeSignatures({ ...buildSampleReport('residential', options), photos: [] }),
    ),
  };
}

export function changeReport(details: ReportDetails, changes: Partial<Report>): ReportDetails {
  return { ...details, report: { ...details.report, ...changes } };
}

function removeSignatures(details: ReportDetails): ReportDetails {
  return changeReport({ ...details, signatures: [] }, { status: 'draft' });
}

function removeLaterEntries(details: ReportDetails): ReportDetails {
  return {
    ...changeReport(details, { result: 'none', remarks: '', nextInspectionDate: null }),
    checklistItems: details.checklistItems.map((item, index) =>
      index < HALFWAY_VERDICT_COUNT ? item : { ...item, verdict: 'unset', note: '' },
    ),
    strings: details.strings.map((row, index) => (index === 0 ? row : { ...row, ...NO_READINGS })),
  };
}

function lengthenNames(details: ReportDetails): ReportDetails {
  const product = {
    manufacturer: 'Mitteldeutsche Photovoltaik-Manufaktur',
    model: 'Performance Bifacial Glass-Glass 440 N-Type',
  };
  return {
    ...changeReport(details, {
      customerName: LONG_NAME,
      siteStreet: 'Bürgermeister-Doktor-Hildebrandt-Straße 128–134',
      siteCity: 'Höhenkirchen-Siegertsbrunn bei München',
    }),
    moduleSpecs: details.moduleSpecs.map((row) => ({ ...row, ...product })),
    inverters: details.inverters.map((row) => ({ ...row, ...product })),
    strings: details.strings.map((row) => ({ ...row, label: `Garagendach Südwest ${row.label}` })),
  };
}
