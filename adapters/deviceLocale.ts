import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/types/services';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, decimalSeparator }] = locales;
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode,
    decimalSeparator: decimalSeparator ?? '.',
  };
}
