import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { LanguagePreference } from '@/types/profile';
import type { DeviceLocale } from '@/types/services';
import { createLocalization, type Localization } from '@/utils/localization';

interface LocalizationProviderProps {
  preference: LanguagePreference;
  deviceLocale: DeviceLocale;
  children: ReactNode;
}

const LocalizationContext = createContext<Localization | null>(null);

export function LocalizationProvider({
  preference,
  deviceLocale,
  children,
}: LocalizationProviderProps) {
  const localization = useMemo(
    () => createLocalization(preference, deviceLocale),
    [preference, deviceLocale],
  );
  return (
    <LocalizationContext value={localization}>
      <I18nextProvider i18n={localization.i18n}>{children}</I18nextProvider>
    </LocalizationContext>
  );
}

/** Translation together with number and date formatting. For text alone, `useTranslation` will do. */
export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (!localization) throw new Error('useLocalization was called outside LocalizationProvider');
  return localization;
}
