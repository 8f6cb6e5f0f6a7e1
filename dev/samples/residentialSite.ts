import type { SampleSite } from './sampleSite';

export const RESIDENTIAL_SITE: SampleSite = {
  report: {
    inspectionDate: '2027-01-08',
    commissioningDate: '2027-01-07',
    customerName: 'Katrin Berger',
    customerContact: 'k.berger@example.com',
    siteStreet: 'Lindenstraße 14',
    sitePostcode: '79104',
    siteCity: 'Freiburg',
    gridRef: 'EA-2026-48112',
    peakPowerKwp: 9.68,
  },
  weather: { en: 'Sunny, dry', de: 'Sonnig, trocken' },
  remarks: {
    en: 'Installer returns on Tuesday to re-route the cable and to check the connectors of string 1.2.1.',
    de: 'Der Errichter verlegt am Dienstag die Leitung neu und prüft die Steckverbinder von String 1.2.1.',
  },
  customerSignature: { printedName: 'Katrin Berger', words: ['K', 'Berger'] },
  moduleSpec: {
    manufacturer: 'Solaris',
    model: 'SN-440',
    pmaxW: 440,
    vocStcV: 39.4,
    iscStcA: 14,
    betaVocPctPerK: -0.25,
    quantity: 22,
  },
  inverters: [
    {
      manufacturer: 'Voltaro',
      model: 'VX 10',
      serial: 'VX10-2648113',
      ratedAcKw: 10,
      mpptCount: 2,
    },
  ],
  stringsPerMppt: 1,
  moduleCount: 11,
  irradianceWm2: 720,
  moduleTempC: 24,
  readingsByLabel: { '1.2.1': { vocV: 394.6 } },
  findingsByTemplateKey: {
    dc_module_condition: {
      photoCount: 3,
      caption: { en: 'South roof, seen from the garden', de: 'Süddach, vom Garten aus' },
    },
    dc_mounting_system: {
      photoCount: 2,
      caption: { en: 'Mid clamps in the upper row', de: 'Mittelklemmen der oberen Reihe' },
    },
    dc_cable_protection: {
      verdict: 'fail',
      note: {
        en: 'Cable rests on a sharp tile edge.',
        de: 'Leitung liegt auf einer scharfen Ziegelkante.',
      },
      photoCount: 2,
      caption: { en: 'Cable below the second row', de: 'Leitung unter der zweiten Reihe' },
    },
    dc_overcurrent_protection: {
      verdict: 'na',
      note: { en: 'One string per MPPT.', de: 'Ein String je MPP-Tracker.' },
    },
    ac_inverter_mounting: {
      photoCount: 2,
      caption: { en: 'Inverter in the utility room', de: 'Wechselrichter im Hausanschlussraum' },
    },
    protection_surge_devices: { photoCount: 1 },
    protection_lightning_system: { verdict: 'na' },
    labelling_connection_point: { photoCount: 2 },
  },
};
