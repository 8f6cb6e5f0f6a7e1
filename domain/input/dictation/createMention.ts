import { TEST_VOLTAGES } from '@/constants/checkLimits';
import { NUMERIC_FIELDS, type NumericField } from '@/domain/input/numericFields';
import type { Span } from '@/domain/input/tokenize';
import { validateQuantity } from '@/domain/input/validateQuantity';
import type { StringMeasurement } from '@/types/report';

import type { ValueField } from './assignFields';
import type { DictatedValue } from './groupValues';

/** A part of the text, and its effect on the readings. */
export interface Mention extends Span {
  /** The fields that the mention names. Their earlier values no longer apply. */
  fieldNames: (keyof StringMeasurement)[];
  /** Null when the mention is not recognized. */
  readings: Partial<StringMeasurement> | null;
}

const TEST_VOLTAGE_FIELD: NumericField = {
  ...NUMERIC_FIELDS.vocV,
  unitExponents: { volt: 0, kilovolt: 3 },
  threeDigitSeparator: 'thousands',
};
const POSITIVE_POLE = { valueName: 'insPosMOhm', flagName: 'insPosIsOverRange' } as const;
const NEGATIVE_POLE = { valueName: 'insNegMOhm', flagName: 'insNegIsOverRange' } as const;

export function createUnrecognizedMention({ start, end }: Span): Mention {
  return { start, end, fieldNames: [], readings: null };
}

export function createValueMention(field: ValueField, value: DictatedValue): Mention {
  const { start, end } = value;
  if (field !== 'insulation') {
    return { start, end, fieldNames: [field], readings: createReading(field, value) };
  }
  const fieldNames = getPoles(value).flatMap(({ valueName, flagName }) => [valueName, flagName]);
  return { start, end, fieldNames, readings: createInsulationReadings(value) };
}

function createReading(field: Exclude<ValueField, 'insulation'>, value: DictatedValue) {
  if (value.signs.length > 1) return null;
  const isNegative = value.signs.some((sign) => sign !== 'plus');
  if (field === 'insTestVoltageV') {
    const voltageV = validateValue(TEST_VOLTAGE_FIELD, value, isNegative);
    const insTestVoltageV = TEST_VOLTAGES.find((candidate) => candidate === voltageV);
    return insTestVoltageV === undefined ? null : { insTestVoltageV };
  }
  const reading = validateValue(NUMERIC_FIELDS[field], value, isNegative);
  return reading === null ? null : { [field]: reading };
}

function createInsulationReadings(value: DictatedValue) {
  // The dash in "plus -180" may be a second pole, a sign or punctuation.
  if (value.signs.length > 1 && value.signs.includes('dash')) return null;
  const resistanceMOhm = validateValue(NUMERIC_FIELDS.insPosMOhm, value, false);
  if (resistanceMOhm === null) return null;

  const readings: Partial<StringMeasurement> = {};
  for (const { valueName, flagName } of getPoles(value)) {
    readings[valueName] = resistanceMOhm;
    readings[flagName] = value.isOverRange;
  }
  return readings;
}

function getPoles({ signs }: DictatedValue) {
  if (signs.length === 0) return [POSITIVE_POLE, NEGATIVE_POLE];
  return signs.map((sign) => (sign === 'plus' ? POSITIVE_POLE : NEGATIVE_POLE));
}

function validateValue(
  field: NumericField,
  { number: { decimal }, unit, isOverRange }: DictatedValue,
  isNegative: boolean,
): number | null {
  const result = validateQuantity(field, { decimal, unit, isOverRange, isNegative });
  return result.status === 'valid' ? result.value : null;
}
