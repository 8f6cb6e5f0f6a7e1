import type { Unit } from '@/domain/input/numericFields';

/** `unsupported` is a quantity that a string does not store, such as the ambient temperature. */
export type Keyword =
  | 'vocV'
  | 'iscA'
  | 'irradianceWm2'
  | 'moduleTempC'
  | 'insTestVoltageV'
  | 'insulation'
  | 'earthContinuityOhm'
  | 'moduleCount'
  | 'polarityOk'
  | 'unsupported';

export type Marker =
  | 'plus'
  | 'minus'
  | 'dash'
  | 'overRange'
  | 'belowRange'
  | 'correct'
  | 'incorrect'
  | 'negation'
  /** Invalidates the number after it, as in "380 or 382". */
  | 'uncertainty'
  /** Invalidates the number before it, as in "9 and a half". */
  | 'modifier'
  | 'decimalWord'
  | 'conjunction'
  /** German "ein", which is either the number 1 or a filler. */
  | 'article'
  /** English "oh", which is a digit but not a number on its own. */
  | 'zeroDigit'
  | 'filler'
  | 'punctuation';

export type Meaning =
  | { kind: Marker }
  | { kind: 'keyword'; keyword: Keyword }
  | { kind: 'unit'; unit: Unit }
  | { kind: 'numberWord'; value: number; isOnesFirst: boolean };

export interface Term {
  meaning: Meaning;
  /** Matched without regard to letter case, spaces and hyphens. */
  phrases: string[];
}

export function defineKeyword(keyword: Keyword, phrases: string[]): Term {
  return { meaning: { kind: 'keyword', keyword }, phrases };
}

export function defineUnit(unit: Unit, phrases: string[]): Term {
  return { meaning: { kind: 'unit', unit }, phrases };
}

export function defineMarker(kind: Marker, phrases: string[]): Term {
  return { meaning: { kind }, phrases };
}

/** `isOnesFirst` is true in a language that says 76 as "six and seventy". */
export function defineNumberWords(
  valuesByWord: Record<string, number>,
  { isOnesFirst }: { isOnesFirst: boolean },
): Term[] {
  return Object.entries(valuesByWord).map(([word, value]) => ({
    meaning: { kind: 'numberWord', value, isOnesFirst },
    phrases: [word],
  }));
}
