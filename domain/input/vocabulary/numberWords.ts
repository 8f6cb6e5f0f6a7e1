import { defineMarker, defineNumberWords } from './terms';

// prettier-ignore
const ENGLISH_VALUES = {
  zero: 0, nought: 0, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8,
  nine: 9, ten: 10, eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16,
  seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50,
  sixty: 60, seventy: 70, eighty: 80, ninety: 90, hundred: 100, thousand: 1000,
};

// prettier-ignore
const GERMAN_VALUES = {
  null: 0, eins: 1, zwei: 2, zwo: 2, drei: 3, vier: 4, fünf: 5, sechs: 6, sieben: 7, acht: 8,
  neun: 9, zehn: 10, elf: 11, zwölf: 12, dreizehn: 13, vierzehn: 14, fünfzehn: 15, sechzehn: 16,
  siebzehn: 17, achtzehn: 18, neunzehn: 19, zwanzig: 20, dreißig: 30, vierzig: 40, fünfzig: 50,
  sechzig: 60, siebzig: 70, achtzig: 80, neunzig: 90, hundert: 100, tausend: 1000,
};

/** Words that can be joined into one, as in "dreihundertsechsundsiebzig" or "seventy-six". */
export const NUMBER_TERMS = [
  ...defineNumberWords(ENGLISH_VALUES, { isOnesFirst: false }),
  ...defineNumberWords(GERMAN_VALUES, { isOnesFirst: true }),
  defineMarker('decimalWord', ['point', 'dot', 'comma', 'Komma', 'Punkt']),
  defineMarker('conjunction', ['and', 'und']),
  defineMarker('article', ['ein', 'eine', 'einen', 'einem', 'einer']),
  defineMarker('zeroDigit', ['oh']),
];

/** Parts of numbers that are never joined with other words. */
export const NUMBER_PHRASE_TERMS = [
  ...defineNumberWords({ 'a hundred': 100, 'a thousand': 1000 }, { isOnesFirst: false }),
  defineMarker('zeroDigit', ['o']),
];
