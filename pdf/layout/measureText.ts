import { CHARACTERS_BY_WIDTH } from './characterWidths';
import type { TextStyle } from './textStyles';

/** Upper bounds in em for characters that a fallback font may draw. The first match applies. */
const FALLBACK_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  // Joiners, direction marks and variation selectors.
  [/[\u200B-\u200F\uFE00-\uFE0F]/, 0],
  // Combining accents. A fallback font may also redraw their base letter, which widens it.
  [/[\u0300-\u036F]/, 0.4],
  // Further Latin, Greek, Hebrew, Arabic, Thai, CJK and Hangul.
  [/[\u0218-\u021B\u0370-\u03FF\u0590-\u064F\u0E00-\u0E7F\u3000-\u9FFF\uAC00-\uD7AF]/, 1.3],
  // The Bismillah ligature, then cuneiform, long dashes and other Arabic word ligatures.
  [/\uFDFD/, 11],
  [/[\u{12000}-\u{1254F}\u2E3A\u2E3B\uFDF0-\uFDFC]/u, 5],
  // Emoji, which are widest in Apple's font.
  [/[\u2600-\u27BF\u{1F000}-\u{1FAFF}]/u, 1.5],
];
const UNKNOWN_WIDTH_EM = 2.2;

const WIDTHS_EM = {
  regular: indexWidths(CHARACTERS_BY_WIDTH.regular),
  bold: indexWidths(CHARACTERS_BY_WIDTH.bold),
};

/** An upper bound of the width in pixels of `text` on one line, in any phone's system font. */
export function measureText(text: string, { weight, fontSizePx }: TextStyle): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += WIDTHS_EM[weight].get(character) ?? getFallbackWidthEm(character);
  }
  return widthEm * fontSizePx;
}

function getFallbackWidthEm(character: string): number {
  return FALLBACK_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? UNKNOWN_WIDTH_EM;
}

function indexWidths(charactersByWidth: Record<number, string>): Map<string, number> {
  return new Map(
    Object.entries(charactersByWidth).flatMap(([width, characters]) =>
      [...characters].map((character) => [character, Number(width) / 100] as const),
    ),
  );
}
