import type { Assignment } from './assignFields';
import type { DictatedValue } from './groupValues';

export interface ClauseContext {
  hasKeyword: boolean;
  /** "plus" or "minus" occurs before the keyword or without a value after it. */
  hasDetachedSign: boolean;
}

/** Finds the values of one clause whose context allows more than one interpretation. */
export function findAmbiguousValues(
  assignments: Assignment[],
  { hasKeyword, hasDetachedSign }: ClauseContext,
): Set<DictatedValue> {
  const insulationValues = assignments
    .filter(({ field }) => field === 'insulation')
    .map(({ value }) => value);
  // "insulation 250 plus 180 minus" may name each pole after its value.
  const arePolesUnclear = hasDetachedSign && insulationValues[0]?.signs.length === 0;
  const ambiguousValues = new Set(arePolesUnclear ? insulationValues : []);

  assignments.forEach((assignment, index) => {
    const previous = assignments[index - 1];
    if (
      isModified(assignment, hasDetachedSign) ||
      (hasKeyword && isDetachedFromKeyword(assignment, previous))
    ) {
      ambiguousValues.add(assignment.value);
    }
    if (previous?.nextPart === assignment.value && mayBeOneReading(previous, assignment)) {
      ambiguousValues.add(previous.value).add(assignment.value);
    }
  });
  return ambiguousValues;
}

/** "less than 9", "9 and a half", "5 Grad minus". */
function isModified({ value, field, nextPart }: Assignment, hasDetachedSign: boolean): boolean {
  const isSignUnclear = field === 'moduleTempC' && hasDetachedSign;
  return value.isUncertain || nextPart?.kind === 'modifier' || isSignUnclear;
}

/** In "voltage string 2" the number is no voltage. In insulation, the word may have been a pole. */
function isDetachedFromKeyword(
  { value, field, previousPart }: Assignment,
  previous: Assignment | undefined,
): boolean {
  if (field === 'insulation') {
    const followsOtherPart = previous ? previous.field === 'insulation' : Boolean(previousPart);
    return followsOtherPart && value.signs.length === 0;
  }
  return !previous && previousPart !== undefined && value.unit === null;
}

/** Whether two consecutive values may be a correction, a range or the parts of one number. */
function mayBeOneReading(first: Assignment, second: Assignment): boolean {
  const namesOtherField = second.field !== null && second.field !== first.field;
  if (second.value.mayBeCorrection) return !namesOtherField;

  const namesPole = second.field === 'insulation' && second.value.signs.length > 0;
  if (first.value.unit !== null || namesPole) return false;
  if (isSplitNumber(first.value, second.value)) return true;
  if (first.field === null) return first.value.number.hasWords && second.value.number.hasWords;
  if (namesOtherField) return false;
  return (
    first.value.number.hasWords || second.field !== null || second.value.signs.includes('dash')
  );
}

/** "1 020" and "3 hundred". */
function isSplitNumber({ number: first }: DictatedValue, { number: second }: DictatedValue) {
  if (first.decimal?.fractionDigits !== '' || !second.decimal) return false;
  const { integerDigits } = second.decimal;
  if (second.hasWords) return /^1\d{2,3}$/.test(integerDigits);
  return first.decimal.integerDigits === '1' && integerDigits.length === 3;
}
