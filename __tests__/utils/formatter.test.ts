import { ENGLISH_LOCALE, GERMAN_LOCALE } from '@/test/builders';
import { createFormatter, formatUtcOffset } from '@/utils/formatter';

const english = createFormatter('en', ENGLISH_LOCALE);

describe('formatDeviation with a tolerance of 5 %', () => {
  it.each([
    [1.26, '+1.3'],
    [-9.574, '−9.6'],
    [-0.04, '0.0'],
    [4.99, '+5.0'],
    [5, '+5.0'],
    [((357.2 - 376) / 376) * 100, '−5.0'],
    [5.04, '+5.04'],
    [-5.0004, '−5.0004'],
  ])('prints %d as %s', (deviationPct, text) => {
    expect(english.formatDeviation({ deviationPct, tolerancePct: 5 })).toBe(text);
  });
});

describe('formatReading', () => {
  it.each([
    [0.9996, '0.9996'],
    [1050, '1050'],
    [0.000001, '0.000001'],
    [-0.27, '−0.27'],
  ])('prints %d without rounding or grouping', (value, text) => {
    expect(english.formatReading(value)).toBe(text);
  });

  it('marks an over-range reading', () => {
    expect(english.formatReading(199, true)).toBe('>199');
  });
});

it('prints expected values with fixed decimals', () => {
  expect([english.formatExpectedVoc(376), english.formatExpectedIsc(8)]).toEqual(['376.0', '8.00']);
});

describe('regions', () => {
  it.each([
    ['en', GERMAN_LOCALE, '376,5'],
    ['de', { regionCode: 'CH', decimalSeparator: '.' }, '376.5'],
  ])("uses the device's decimal separator in the language %s", (language, deviceLocale, text) => {
    expect(createFormatter(language, deviceLocale).formatNumber(376.5)).toBe(text);
  });

  it.each([
    ['en', 'GB', '8 Jan 2027, 14:32'],
    ['en', 'US', 'Jan 8, 2027, 2:32 PM'],
    ['de', 'DE', '08.01.2027, 14:32'],
    ['de', null, '08.01.2027, 14:32'],
  ])('formats a time for the language %s in the region %s', (language, regionCode, text) => {
    const { formatDateTime } = createFormatter(language, { ...ENGLISH_LOCALE, regionCode });
    expect(formatDateTime('2027-01-08T14:32:00+01:00').replace(/\s/g, ' ')).toBe(text);
  });
});

it.each([
  ['+01:00', 'UTC+1'],
  ['-03:30', 'UTC−3:30'],
  ['Z', 'UTC'],
])('prints the offset %s as %s', (offset, text) => {
  expect(formatUtcOffset(`2027-01-08T14:32:00${offset}`)).toBe(text);
});
