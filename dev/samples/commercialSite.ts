import type { SampleSite } from './sampleSite';

export const COMMERCIAL_SITE: SampleSite = {
  report: {
    inspectionType: 'periodic',
    inspectionDate: '2026-11-12',
    commissioningDate: '2022-10-24',
    customerName: 'Kroeger Logistik GmbH',
    customerContact: 'Robert Kroeger, technik@example.com',
    siteStreet: 'Am Güterbahnhof 7',
    sitePostcode: '79312',
    siteCity: 'Emmendingen',
    gridRef: 'EA-2022-10937',
    peakPowerKwp: 298.8,
  },
  weather: { en: 'Clear, light wind', de: 'Klar, leichter Wind' },
  remarks: {
    en: 'String 3.2.1 stays disconnected until its insulation fault has been located.\nThe operator has ordered the surge protection module. Measure the flagged strings again after the repairs.',
    de: 'String 3.2.1 bleibt abgeklemmt, bis der Isolationsfehler gefunden ist.\nDer Betreiber hat das Überspannungsschutzmodul bestellt. Auffällige Strings nach der Instandsetzung erneut messen.',
  },
  customerSignature: { printedName: 'Robert Kroeger', words: ['R', 'Kroeger'] },
  moduleSpec: {
    manufacturer: 'Helvia',
    model: 'HM-415 Duo',
    pmaxW: 415,
    vocStcV: 37.6,
    iscStcA: 13.9,
    betaVocPctPerK: -0.27,
    quantity: 720,
  },
  inverters: [1, 2, 3, 4, 5].map((number) => ({
    manufacturer: 'Voltaro',
    model: 'VX 50',
    serial: `VX50-223041${number}`,
    ratedAcKw: 50,
    mpptCount: 4,
  })),
  stringsPerMppt: 2,
  moduleCount: 18,
  irradianceWm2: 690,
  moduleTempC: 31,
  readingsByLabel: {
    '1.1.2': { vocV: 624.9 },
    '2.3.1': { iscA: 7.92 },
    '3.2.1': { insPosMOhm: 0.4, insPosIsOverRange: false },
    '5.4.1': { irradianceWm2: 370, iscA: 5.08 },
    '5.4.2': { irradianceWm2: 350, iscA: 4.83 },
  },
  findingsByTemplateKey: {
    dc_module_condition: {
      photoCount: 18,
      caption: { en: 'Hall 1, southern array', de: 'Halle 1, Südfeld' },
    },
    dc_mounting_system: { photoCount: 10 },
    dc_cable_routing: { photoCount: 8 },
    dc_connector_compatibility: {
      verdict: 'fail',
      note: {
        en: 'Connectors of two makes are mated in rows 4 and 9.',
        de: 'In den Reihen 4 und 9 sind Steckverbinder zweier Hersteller gepaart.',
      },
      photoCount: 4,
      caption: { en: 'Mixed connector pair in row 4', de: 'Gemischtes Steckerpaar in Reihe 4' },
    },
    dc_overcurrent_protection: { verdict: 'na' },
    ac_inverter_mounting: { photoCount: 10 },
    protection_surge_devices: {
      verdict: 'fail',
      note: {
        en: 'The DC surge protection of inverter 2 shows a fault.',
        de: 'Der DC-Überspannungsschutz von Wechselrichter 2 zeigt einen Defekt an.',
      },
      photoCount: 2,
    },
    protection_lightning_system: { photoCount: 4 },
    labelling_connection_point: { photoCount: 4 },
  },
};
