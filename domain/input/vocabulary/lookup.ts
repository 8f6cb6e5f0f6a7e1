import { ENGLISH_TERMS } from './english';
import { GERMAN_TERMS } from './german';
import { NUMBER_PHRASE_TERMS, NUMBER_TERMS } from './numberWords';
import { SYMBOL_TERMS } from './symbols';
import type { Meaning, Term } from './terms';

export const PHRASE_TERMS = [
  ...SYMBOL_TERMS,
  ...ENGLISH_TERMS,
  ...GERMAN_TERMS,
  ...NUMBER_PHRASE_TERMS,
];

/** Maps the spellings of a phrase to one key. A lone dash is kept, because it is a sign. */
export function createLookupKey(phrase: string): string {
  if (/^[-\u2010-\u2015\u2212\ufe63\uff0d]$/.test(phrase)) return '-';
  return phrase
    .toLowerCase()
    .replace(/ä|a\u0308/g, 'ae')
    .replace(/ö|o\u0308/g, 'oe')
    .replace(/ü|u\u0308/g, 'ue')
    .replace(/ß/g, 'ss')
    .replace(/’/g, "'")
    .replace(/\s|[-\u2010\u2011](?=.)/g, '');
}

function createEntries(terms: Term[]): [string, Meaning][] {
  return terms.flatMap(({ meaning, phrases }) =>
    phrases.map((phrase): [string, Meaning] => [createLookupKey(phrase), meaning]),
  );
}

const MEANINGS_BY_KEY = new Map(createEntries(PHRASE_TERMS));

/** Longest first, so that "sixteen" is not read as "six". */
const NUMBER_ENTRIES = createEntries(NUMBER_TERMS).sort(
  ([leftKey], [rightKey]) => rightKey.length - leftKey.length,
);

export function findMeaning(key: string): Meaning | undefined {
  return MEANINGS_BY_KEY.get(key);
}

/** Returns null unless `key` consists of `NUMBER_TERMS` only. */
export function splitNumberWord(key: string): Meaning[] | null {
  const meanings: Meaning[] = [];
  let offset = 0;
  while (offset < key.length) {
    const entry = NUMBER_ENTRIES.find(([word]) => key.startsWith(word, offset));
    if (!entry) return null;
    offset += entry[0].length;
    meanings.push(entry[1]);
  }
  return meanings;
}
