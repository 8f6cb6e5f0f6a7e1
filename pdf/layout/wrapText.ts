import { measureText } from './measureText';
import type { TextStyle } from './textStyles';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const WORD_WITH_LEADING_SPACES = / *[^ ]+/g;
/** A flag, or a character with its marks, skin tone and joined emoji. Hermes has no segmenter. */
const GRAPHEME = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D.){0,4}/gu;
const ELLIPSIS = '…';

/** Breaks `text` into lines of at most `maxWidthPx`: at its line breaks, at spaces, then anywhere. */
export function wrapText(text: string, style: TextStyle, maxWidthPx: number): string[] {
  const cleanText = text.trim().replace(/\t/g, ' ');
  if (!LINE_BREAK.test(cleanText)) return wrapParagraph(cleanText, style, maxWidthPx);
  return cleanText
    .split(LINE_BREAK)
    .flatMap((paragraph) => wrapParagraph(paragraph.trimEnd(), style, maxWidthPx));
}

/** Reduces `text` to one line. Only for repetitions of text that the report also prints in full. */
export function shortenText(text: string, style: TextStyle, maxWidthPx: number): string {
  const line = text.split(LINE_BREAK).join(' ').replace(/\s+/g, ' ').trim();
  if (measureText(line, style) <= maxWidthPx) return line;
  const [firstLine = ''] = wrapParagraph(line, style, maxWidthPx - measureText(ELLIPSIS, style));
  return firstLine + ELLIPSIS;
}

function wrapParagraph(paragraph: string, style: TextStyle, maxWidthPx: number): string[] {
  if (measureText(paragraph, style) <= maxWidthPx) return [paragraph];

  const lines: string[] = [];
  let line = '';
  let lineWidthPx = 0;

  function appendSegment(segment: string): void {
    const widthPx = measureText(segment, style);
    if (lineWidthPx + widthPx <= maxWidthPx) {
      line += segment;
      lineWidthPx += widthPx;
      return;
    }
    if (line !== '') lines.push(line);
    line = segment.trimStart();
    lineWidthPx = measureText(line, style);
  }

  for (const word of paragraph.match(WORD_WITH_LEADING_SPACES) ?? []) {
    if (measureText(word.trimStart(), style) <= maxWidthPx) appendSegment(word);
    else word.match(GRAPHEME)?.forEach(appendSegment);
  }
  return [...lines, line];
}
