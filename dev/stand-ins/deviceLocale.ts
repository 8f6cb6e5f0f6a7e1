import { getDeviceLocale } from '@/adapters/deviceLocale';
import { getSwitches } from '@/dev/control/switches';
import type { Language } from '@/types/profile';
import type { DeviceLocale } from '@/types/services';

const DEVICE_LOCALES: Record<Language, DeviceLocale> = {
  en: { languageCodes: ['en'], regionCode: 'GB', decimalSeparator: '.' },
  de: { languageCodes: ['de'], regionCode: 'DE', decimalSeparator: ',' },
};

export function getPreviewLocale(): DeviceLocale {
  const { language } = getSwitches();
  return language === 'browser' ? getDeviceLocale() : DEVICE_LOCALES[language];
}
