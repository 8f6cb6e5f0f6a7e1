import * as fc from 'fast-check';

import { NUMERIC_FIELDS } from '@/domain/input/numericFields';
import { parseDictatedReadings } from '@/domain/input/parseDictatedReadings';
import { parseNumericInput } from '@/domain/input/parseNumericInput';
import { PHRASE_TERMS } from '@/domain/input/vocabulary/lookup';
import { NUMBER_TERMS } from '@/domain/input/vocabulary/numberWords';

import { spellEnglish, spellGerman } from './spellNumber';

const RUN_OPTIONS = { seed: 62446, numRuns: 1000 };
const MAX_SPELLED_VALUE = 9999;
const KEYWORDS = {
  vocV: 'voltage',
  iscA: 'Strom',
  irradianceWm2: 'irradiance',
  moduleTempC: 'Temperatur',
  moduleCount: 'module count',
  earthContinuityOhm: 'Schutzleiter',
};

/** A trailing zero keeps three decimals from looking like a thousands group. */
const formatWithPoint = (value) => String(value).replace(/\.\d{3}$/, '$&0');
const formatWithComma = (value) => formatWithPoint(value).replace('.', ',');
const NOTATIONS = [
  ['with a decimal point', formatWithPoint, Infinity],
  ['with a decimal comma', formatWithComma, Infinity],
  ['in English words', spellEnglish, MAX_SPELLED_VALUE],
  ['in German words', spellGerman, MAX_SPELLED_VALUE],
];

function generateValue(fieldName, maxValue) {
  const { min, max, isInteger } = NUMERIC_FIELDS[fieldName];
  return fc
    .constantFrom(...(isInteger ? [1] : [1, 10, 100, 1000, 1_000_000]))
    .chain((scale) =>
      fc
        .bigInt(BigInt(min * scale), BigInt(Math.min(max, maxValue) * scale))
        .map((steps) => Number(steps) / scale),
    );
}

const anyFieldName = fc.constantFrom(...Object.keys(NUMERIC_FIELDS));
const anyTerm = fc.constantFrom(...PHRASE_TERMS, ...NUMBER_TERMS);
const anyPhrase = anyTerm.chain(({ phrases }) => fc.constantFrom(...phrases));
const anyNumeral = fc.string({ unit: fc.constantFrom(...'0123456789.,-'), maxLength: 9 });
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  anyNumeral,
  fc
    .tuple(fc.array(fc.oneof(anyPhrase, anyNumeral)), fc.constantFrom(' ', ''))
    .map(([words, separator]) => words.join(separator)),
);

function expectInRange(fieldName, value) {
  const { min, max, isInteger } = NUMERIC_FIELDS[fieldName];
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
  if (isInteger) expect(Number.isInteger(value)).toBe(true);
}

it.each(NOTATIONS)('parses any valid value written %s', (_description, format, maxValue) => {
  const anyEntry = anyFieldName.chain((name) =>
    fc.tuple(fc.constant(name), generateValue(name, maxValue)),
  );
  const property = fc.property(anyEntry, ([fieldName, value]) => {
    expect(parseNumericInput(fieldName, format(value))).toEqual({ status: 'valid', value });
  });
  fc.assert(property, RUN_OPTIONS);
});

it.each(NOTATIONS)('parses any sentence of values written %s', (_description, format, maxValue) => {
  const fieldNames = Object.keys(KEYWORDS);
  const anyEntries = fc
    .shuffledSubarray(fieldNames)
    .chain((names) =>
      fc.tuple(...names.map((name) => fc.tuple(fc.constant(name), generateValue(name, maxValue)))),
    );
  const property = fc.property(
    anyEntries,
    fc.constantFrom(' ', ', ', '. ', ' and '),
    (entries, separator) => {
      const text = entries
        .map(([name, value]) => `${KEYWORDS[name]} ${format(value)}`)
        .join(separator);
      const readings = Object.fromEntries(entries);
      expect(parseDictatedReadings(text)).toEqual({ readings, unrecognizedFragments: [] });
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

it('returns no field value out of range for any text', () => {
  const property = fc.property(anyFieldName, anyText, (fieldName, text) => {
    const result = parseNumericInput(fieldName, text);
    if (result.status === 'valid') expectInRange(fieldName, result.value);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('returns no dictated reading out of range for any text', () => {
  const property = fc.property(anyText, (text) => {
    for (const [fieldName, value] of Object.entries(parseDictatedReadings(text).readings)) {
      if (fieldName in NUMERIC_FIELDS) expectInRange(fieldName, value);
      if (fieldName === 'insTestVoltageV') expect([250, 500, 1000]).toContain(value);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});
