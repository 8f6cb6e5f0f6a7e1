import { parseNumeral, type Decimal } from './parseNumeral';
import { readCardinal } from './readCardinal';
import type { Token } from './tokenize';

export interface NumberMatch {
  /** Null for a malformed number. */
  decimal: Decimal | null;
  hasWords: boolean;
  nextIndex: number;
}

interface Digits {
  text: string;
  nextIndex: number;
}

/** Reads the unsigned number at `index`, in digits, words or both. Null if none starts there. */
export function readNumber(tokens: Token[], index: number): NumberMatch | null {
  const integer = readDigits(tokens, index);
  const separatorIndex = integer?.nextIndex ?? index;

  if (tokens[separatorIndex]?.kind !== 'decimalWord') {
    if (!integer) return null;
    const kind = tokens[index]?.kind;
    const decimal = kind === 'zeroDigit' ? null : parseNumeral(integer.text);
    return { decimal, hasWords: kind !== 'numeral', nextIndex: integer.nextIndex };
  }

  const fraction = readFraction(tokens, separatorIndex + 1);
  if (!integer && fraction.text === '') return null;
  const integerDigits = integer?.text ?? '';
  const isComplete = fraction.text !== '' || isNumberBoundary(tokens, fraction.nextIndex);
  const decimal =
    isComplete && /^\d*$/.test(integerDigits + fraction.text)
      ? { integerDigits, fractionDigits: fraction.text, hasThreeDigitGroup: false }
      : null;
  return { decimal, hasWords: true, nextIndex: fraction.nextIndex };
}

function readDigits(tokens: Token[], index: number): Digits | null {
  const token = tokens[index];
  if (token?.kind === 'numeral') return { text: token.text, nextIndex: index + 1 };
  if (token?.kind === 'zeroDigit') return { text: '0', nextIndex: index + 1 };
  const cardinal = readCardinal(tokens, index);
  return cardinal && { text: String(cardinal.value), nextIndex: cardinal.nextIndex };
}

/** Reads single digits, or one number after any leading zeros. */
function readFraction(tokens: Token[], index: number): Digits {
  const fraction = { text: '', nextIndex: index };
  let hasOnlyZeros = true;
  let digits = readDigits(tokens, index);
  while (digits?.text.length === 1) {
    hasOnlyZeros &&= digits.text === '0';
    fraction.text += digits.text;
    fraction.nextIndex = digits.nextIndex;
    digits = readDigits(tokens, digits.nextIndex);
  }
  if (!digits || !hasOnlyZeros) return fraction;

  // "one point five thousand" is not 1.5000.
  const isThousands = tokens[fraction.nextIndex]?.kind !== 'numeral' && digits.text.length > 3;
  return isThousands
    ? fraction
    : { text: fraction.text + digits.text, nextIndex: digits.nextIndex };
}

/** False where misheard decimals may follow a decimal word, as in "nine point ate". */
function isNumberBoundary(tokens: Token[], index: number): boolean {
  const token = tokens[tokens[index]?.kind === 'punctuation' ? index + 1 : index];
  return token === undefined || token.kind === 'unit' || token.kind === 'keyword';
}
