import { measureText } from '@/pdf/layout/measureText';
import { TEXT_STYLES } from '@/pdf/layout/textStyles';
import { shortenText, wrapText } from '@/pdf/layout/wrapText';

const STYLE = TEXT_STYLES.body;
const getWidthPx = (text) => measureText(text, STYLE) + 0.1;

test('breaks at spaces', () => {
  expect(wrapText('one two three', STYLE, getWidthPx('one two th'))).toEqual(['one two', 'three']);
});

test('keeps line breaks and empty lines', () => {
  expect(wrapText('one\r\n\ntwo', STYLE, 500)).toEqual(['one', '', 'two']);
});

test('breaks a word that is longer than a line', () => {
  expect(wrapText('WWWWW', STYLE, getWidthPx('WW'))).toEqual(['WW', 'WW', 'W']);
});

test('keeps a number with its unit across a no-break space', () => {
  expect(wrapText('at 500\u00A0V', STYLE, getWidthPx('at 500 '))).toEqual(['at', '500\u00A0V']);
});

test.each(['e\u0301', '👷🏽‍♀️', '🇩🇪'])('never breaks inside %s', (grapheme) => {
  const maxWidthPx = 1.6 * getWidthPx(grapheme);
  expect(wrapText(grapheme.repeat(2), STYLE, maxWidthPx)).toEqual([grapheme, grapheme]);
});

test('shortening joins lines', () => {
  expect(shortenText('one\n\ntwo', STYLE, 500)).toBe('one two');
});

test('shortening marks omitted text with an ellipsis', () => {
  expect(shortenText('WWWWW', STYLE, getWidthPx('WW…'))).toBe('WW…');
});
