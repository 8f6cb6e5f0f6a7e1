import { TEXT_LIMITS } from '@/constants/limits';

import { NUMERIC_FIELDS, type NumericFieldName } from './numericFields';
import { scanText, type TextElement } from './scanText';
import { createFailure, validateQuantity, type ValidationResult } from './validateQuantity';

export type { NumericInputError } from './validateQuantity';

export type NumericInputResult = { status: 'empty' } | ValidationResult;

/** Parses typed or dictated text of the form `[over range] [sign] number [unit] [punctuation]`. */
export function parseNumericInput(fieldName: NumericFieldName, text: string): NumericInputResult {
  if (text.length > TEXT_LIMITS.line) return createFailure('not_a_number');
  // One field holds one number, so "0. 8" is 0.8.
  const elements = scanText(text.replace(/([.,])\s+(?=\d)/g, '$1'));
  if (elements.length === 0) return { status: 'empty' };

  const overRange = takeElement(elements, ['overRange']);
  const sign = takeElement(elements, ['plus', 'minus', 'dash']);
  const number = takeElement(elements, ['number']);
  const unit = takeElement(elements, ['unit']);
  if (number?.kind !== 'number' || elements.some(({ kind }) => kind !== 'punctuation')) {
    return createFailure('not_a_number');
  }
  return validateQuantity(NUMERIC_FIELDS[fieldName], {
    decimal: number.decimal,
    unit: unit?.kind === 'unit' ? unit.unit : null,
    isNegative: sign !== undefined && sign.kind !== 'plus',
    isOverRange: overRange !== undefined,
  });
}

/** Whether `text` starts with `<` or its words, as a reading below the tester's range does. */
export function isBelowRangeText(text: string): boolean {
  return scanText(text.slice(0, TEXT_LIMITS.line))[0]?.kind === 'belowRange';
}

/** Removes and returns the first element if it has one of `kinds`. */
function takeElement(elements: TextElement[], kinds: TextElement['kind'][]) {
  return elements[0] && kinds.includes(elements[0].kind) ? elements.shift() : undefined;
}
