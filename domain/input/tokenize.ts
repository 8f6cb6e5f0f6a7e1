import { createLookupKey, findMeaning, splitNumberWord } from './vocabulary/lookup';
import type { Meaning } from './vocabulary/terms';

/** Offsets into the source text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export type Token = Span & (Meaning | { kind: 'numeral'; text: string } | { kind: 'unknown' });

type Lexeme = Span & { key: string };

const LETTERS = '[a-zA-ZÀ-ÖØ-öø-ÿ\\u0300-\\u036f\\u03a9\\u03c9\\u1e9e\\u2126]+';
const LEXEME_PATTERN = new RegExp(
  [
    // The 2 of "W/m2" must not start a numeral.
    '[mM]2(?!\\d)',
    // "8:50" and "1/2" stay whole, so that no part of them is read as a number.
    "\\d+(?:[.,:/'’]\\d+)*",
    `${LETTERS}(?:[-\\u2010\\u2011'’]${LETTERS})*`,
    // iOS inserts U+FFFC while dictation is pending. The others are zero-width characters.
    '[^\\s\\ufffc\\u200b-\\u200f]',
  ].join('|'),
  'g',
);
const MAX_PHRASE_LEXEME_COUNT = 6;
const NUMBER_SUCCESSOR_KINDS: Token['kind'][] = [
  'unit',
  'numberWord',
  'conjunction',
  'decimalWord',
  'punctuation',
];
/** The only case-sensitive spelling: mΩ and mOhm are not MΩ and MOhm. */
const MILLIOHM_PATTERN = /^m[\s-]*[O\u03a9\u03c9\u2126]/;

export function tokenize(text: string): Token[] {
  const lexemes = Array.from(text.matchAll(LEXEME_PATTERN), (match) => ({
    key: createLookupKey(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));

  const tokens: Token[] = [];
  let consumedOffset = 0;
  lexemes.forEach((lexeme, index) => {
    if (lexeme.start < consumedOffset) return;
    const phrase = matchLongestPhrase(text, lexemes.slice(index, index + MAX_PHRASE_LEXEME_COUNT));
    for (const token of phrase ? [phrase] : classifyLexeme(lexeme)) tokens.push(token);
    consumedOffset = (phrase ?? lexeme).end;
  });
  return tokens.map((token, index) => resolveArticle(token, tokens[index + 1]));
}

function matchLongestPhrase(text: string, lexemes: Lexeme[]): Token | null {
  const start = lexemes[0]?.start ?? 0;
  let token: Token | null = null;
  let phraseKey = '';
  for (const { key, end } of lexemes) {
    phraseKey += key;
    const meaning = findMeaning(phraseKey);
    if (meaning) token = { ...meaning, start, end };
  }
  if (token?.kind === 'unit' && MILLIOHM_PATTERN.test(text.slice(start, token.end))) {
    return { ...token, unit: 'unsupported' };
  }
  return token;
}

function classifyLexeme({ key, start, end }: Lexeme): Token[] {
  if (/^\d/.test(key)) return [{ kind: 'numeral', text: key, start, end }];
  const meanings = splitNumberWord(key);
  return (
    meanings?.map((meaning) => ({ ...meaning, start, end })) ?? [{ kind: 'unknown', start, end }]
  );
}

/** "ein" is a number in "ein Modul", but not in "eine Spannung von" or "ein bisschen". */
function resolveArticle(token: Token, nextToken: Token | undefined): Token {
  if (token.kind !== 'article') return token;
  return !nextToken || NUMBER_SUCCESSOR_KINDS.includes(nextToken.kind)
    ? { ...token, kind: 'numberWord', value: 1, isOnesFirst: true }
    : { ...token, kind: 'filler' };
}
