import type { Inverter, ModuleSpec, Report, StringMeasurement } from '@/types/report';

// Each list is in the order of its form.
const SYSTEM_FIELDS = [
  'customerName',
  'siteStreet',
  'sitePostcode',
  'siteCity',
  'peakPowerKwp',
] as const;
const INSTRUMENT_FIELDS = ['instrumentMake', 'instrumentModel'] as const;
export const MODULE_FIELDS = [
  'manufacturer',
  'model',
  'pmaxW',
  'quantity',
  'vocStcV',
  'iscStcA',
  'betaVocPctPerK',
] as const;
export const INVERTER_FIELDS = [
  'manufacturer',
  'model',
  'serial',
  'ratedAcKw',
  'mpptCount',
] as const;
const STRING_FIELDS = [
  'label',
  'moduleCount',
  'irradianceWm2',
  'moduleTempC',
  'polarityOk',
  'vocV',
  'iscA',
  'insPosMOhm',
  'insNegMOhm',
] as const;

export type RequiredFieldName = (
  | typeof SYSTEM_FIELDS
  | typeof INSTRUMENT_FIELDS
  | typeof MODULE_FIELDS
  | typeof INVERTER_FIELDS
  | typeof STRING_FIELDS
)[number];

export function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

export function findMissingSystemFields(report: Report) {
  return SYSTEM_FIELDS.filter((fieldName) => isBlank(report[fieldName]));
}

export function findMissingInstrumentFields(report: Report) {
  return INSTRUMENT_FIELDS.filter((fieldName) => isBlank(report[fieldName]));
}

export function findMissingModuleFields(moduleSpec: ModuleSpec) {
  return MODULE_FIELDS.filter((fieldName) => isBlank(moduleSpec[fieldName]));
}

export function findMissingInverterFields(inverter: Inverter) {
  return INVERTER_FIELDS.filter((fieldName) => isBlank(inverter[fieldName]));
}

export function findMissingStringFields(measurement: StringMeasurement) {
  return STRING_FIELDS.filter((fieldName) => isBlank(measurement[fieldName]));
}
