import { getLocales } from 'expo-localization';

import { getDeviceLocale } from '@/adapters/deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test('lists all languages and takes the formats from the first locale', () => {
  getLocales.mockReturnValue([
    { languageCode: 'pl', regionCode: 'DE', decimalSeparator: ',' },
    { languageCode: 'en', regionCode: 'GB', decimalSeparator: '.' },
  ]);
  const expected = { languageCodes: ['pl', 'en'], regionCode: 'DE', decimalSeparator: ',' };
  expect(getDeviceLocale()).toEqual(expected);
});

test('uses a decimal point if the system reports no separator', () => {
  getLocales.mockReturnValue([{ languageCode: null, regionCode: null, decimalSeparator: null }]);
  expect(getDeviceLocale()).toEqual({ languageCodes: [], regionCode: null, decimalSeparator: '.' });
});
