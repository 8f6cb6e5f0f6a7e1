import type { Decimal } from './parseNumeral';
import { readNumber } from './readNumber';
import { tokenize, type Span, type Token } from './tokenize';

export interface NumberElement extends Span {
  kind: 'number';
  /** Null for a malformed number. */
  decimal: Decimal | null;
  hasWords: boolean;
}

/** A token, or a run of tokens that forms one number. */
export type TextElement = Token | NumberElement;

export function scanText(text: string): TextElement[] {
  const tokens = attachLeadingSeparators(text, tokenize(text));
  const elements: TextElement[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    const match = readNumber(tokens, index);
    if (!match) {
      elements.push(token);
      return;
    }
    nextIndex = match.nextIndex;
    const span = { start: token.start, end: (tokens[nextIndex - 1] ?? token).end };
    const isWhole = ![tokens[index - 1], tokens[nextIndex]].some(
      (neighbor) => neighbor?.kind === 'unknown' && areAdjacent(neighbor, span),
    );
    const decimal = isWhole ? match.decimal : null;
    elements.push({ kind: 'number', decimal, hasWords: match.hasWords, ...span });
  });
  return elements;
}

/**
 * A separator directly before digits is a decimal one in "-.8" and punctuation in "376V,9A".
 * In "current.8" it can be either, so it becomes an unknown token, which invalidates the number.
 */
function attachLeadingSeparators(text: string, tokens: Token[]): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    const separator = result[result.length - 1];
    const previous = result[result.length - 2];
    const hasSeparator = token.kind === 'numeral' && /[.,]/.test(text.charAt(token.start - 1));
    if (
      !hasSeparator ||
      !separator ||
      (previous?.kind === 'unit' && areAdjacent(previous, separator))
    ) {
      result.push(token);
    } else if (/[a-zäöüß.,]/i.test(text.charAt(separator.start - 1))) {
      result.splice(-1, 1, { ...separator, kind: 'unknown' }, token);
    } else {
      result.splice(-1, 1, { ...token, start: separator.start, text: `.${token.text}` });
    }
  }
  return result;
}

function areAdjacent(left: Span, right: Span): boolean {
  return left.end === right.start || right.end === left.start;
}
