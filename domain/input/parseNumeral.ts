/** Digits stay text until the unit is known, so that a conversion adds no binary rounding error. */
export interface Decimal {
  integerDigits: string;
  fractionDigits: string;
  /** True for a numeral such as `1.000`, whose separator may group thousands. */
  hasThreeDigitGroup: boolean;
}

const PLAIN_PATTERN = /^(\d*)(?:[.,](\d+))?$/;
const COMMA_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d+)$/;
const POINT_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/;
const THREE_DIGIT_GROUP_PATTERN = /^[1-9]\d?[.,]\d{3}$/;

/** Returns null for a malformed numeral such as `3.7.6`. */
export function parseNumeral(text: string): Decimal | null {
  const match =
    PLAIN_PATTERN.exec(text) ??
    COMMA_GROUPED_PATTERN.exec(text) ??
    POINT_GROUPED_PATTERN.exec(text);
  if (!match) return null;
  const [, integerPart = '', fractionDigits = ''] = match;
  return {
    integerDigits: integerPart.replace(/[.,]/g, ''),
    fractionDigits,
    hasThreeDigitGroup: THREE_DIGIT_GROUP_PATTERN.test(text),
  };
}
