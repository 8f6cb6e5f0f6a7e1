import { createInstance, type i18n, type TFunction } from 'i18next';

import appDe from '@/constants/locales/de.json';
import appEn from '@/constants/locales/en.json';
import pdfDe from '@/constants/locales/pdf-de.json';
import pdfEn from '@/constants/locales/pdf-en.json';
import type { Language, LanguagePreference } from '@/types/profile';
import type { DeviceLocale } from '@/types/services';

import { createFormatter, type Formatter } from './formatter';

export const RESOURCES = { en: { app: appEn, pdf: pdfEn }, de: { app: appDe, pdf: pdfDe } };

export interface Localization extends Formatter {
  language: Language;
  i18n: i18n;
  /** Translates app keys, and PDF keys with the prefix `pdf:`. */
  t: TFunction<['app', 'pdf']>;
}

export function createLocalization(
  preference: LanguagePreference,
  deviceLocale: DeviceLocale,
): Localization {
  const language =
    preference === 'system' ? (deviceLocale.languageCodes.find(isLanguage) ?? 'en') : preference;
  const i18n = createInstance({
    lng: language,
    resources: RESOURCES,
    ns: ['app', 'pdf'],
    defaultNS: 'app',
    initAsync: false,
    // React Native renders plain text, and the PDF's HTML builder escapes every value itself.
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  const t = i18n.getFixedT<['app', 'pdf']>(language, ['app', 'pdf']);
  return { language, i18n, t, ...createFormatter(language, deviceLocale) };
}

function isLanguage(languageCode: string): languageCode is Language {
  return languageCode in RESOURCES;
}
