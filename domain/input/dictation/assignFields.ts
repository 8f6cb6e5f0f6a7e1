import { TEST_VOLTAGES } from '@/constants/checkLimits';
import type { Unit } from '@/domain/input/numericFields';
import type { Keyword } from '@/domain/input/vocabulary/terms';

import type { ClausePart, DictatedValue } from './groupValues';

export type ValueField = Exclude<Keyword, 'polarityOk' | 'unsupported'>;

export interface Assignment {
  value: DictatedValue;
  /** Null when neither a keyword nor a unit names the field. */
  field: ValueField | null;
  previousPart: ClausePart | undefined;
  nextPart: ClausePart | undefined;
}

const FIELDS_BY_UNIT: Partial<Record<Unit, ValueField>> = {
  volt: 'vocV',
  ampere: 'iscA',
  wattPerSquareMetre: 'irradianceWm2',
  celsius: 'moduleTempC',
  kiloohm: 'insulation',
  megaohm: 'insulation',
  gigaohm: 'insulation',
  ohm: 'earthContinuityOhm',
  module: 'moduleCount',
};

/** The first value of a clause belongs to its keyword, and each further value to its unit. */
export function assignFields(
  parts: ClausePart[],
  keyword: ValueField | 'unsupported' | undefined,
  nextKeyword: Keyword | undefined,
): Assignment[] {
  const assignments: Assignment[] = [];
  parts.forEach((value, index) => {
    if (value.kind !== 'value') return;
    const previousField = assignments[assignments.length - 1]?.field;
    const nextPart = parts[index + 1];

    let field = value.unit === null ? null : (FIELDS_BY_UNIT[value.unit] ?? null);
    if (keyword && assignments.length === 0) {
      field = keyword === 'unsupported' ? null : keyword;
    } else if (value.unit === null && value.signs.length > 0) {
      field = keyword === 'insulation' || previousField === 'insulation' ? 'insulation' : null;
    } else if (field === 'vocV' && TEST_VOLTAGES.some((volts) => hasMagnitude(value, volts))) {
      // "200 megohms at 500 volts" and "500 Volt Prüfspannung" do not state a Voc.
      const precedesTestVoltage = !nextPart && nextKeyword === 'insTestVoltageV';
      if (previousField === 'insulation' || precedesTestVoltage) field = null;
    }
    assignments.push({ value, field, previousPart: parts[index - 1], nextPart });
  });
  return assignments;
}

function hasMagnitude({ number: { decimal } }: DictatedValue, magnitude: number): boolean {
  if (!decimal) return false;
  const separator = decimal.hasThreeDigitGroup ? '' : '.';
  return Number(decimal.integerDigits + separator + decimal.fractionDigits) === magnitude;
}
