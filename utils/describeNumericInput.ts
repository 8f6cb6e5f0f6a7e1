import { NUMERIC_FIELDS, type NumericFieldName } from '@/domain/input/numericFields';
import { isBelowRangeText, type NumericInputError } from '@/domain/input/parseNumericInput';

import type { Localization } from './localization';
import { joinParts } from './text';

/** Says what to enter instead of `text`. */
export function describeNumericError(
  fieldName: NumericFieldName,
  text: string,
  reason: NumericInputError,
  { t, formatNumber }: Localization,
): string {
  const { min, max, example, unitSymbol, allowsOverRange } = NUMERIC_FIELDS[fieldName];
  if (allowsOverRange && isBelowRangeText(text)) return t('numberError.belowRange');
  const messageKey = reason === 'wrong_unit' && unitSymbol === '' ? 'not_an_integer' : reason;
  return t(`numberError.${messageKey}`, {
    min: formatNumber(min),
    max: formatNumber(max),
    example: formatNumber(example),
    unit: unitSymbol,
    decimalExample: formatNumber(1.05),
  });
}

/** `= 376.5 V`, or undefined if `text` is that number written plainly. */
export function describeUnderstoodValue(
  fieldName: NumericFieldName,
  text: string,
  { value, isOverRange }: { value: number; isOverRange?: boolean },
  { formatReading }: Localization,
): string | undefined {
  const { unitSymbol, isInteger } = NUMERIC_FIELDS[fieldName];
  const digits = text.trim().replace(/^>/, '').replace('−', '-').replace(',', '.');
  const hasUnexpectedSeparator = isInteger && digits.includes('.');
  if (Number(digits) === value && !hasUnexpectedSeparator) return undefined;
  return joinParts(['=', formatReading(value, isOverRange), unitSymbol], ' ');
}
