import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { DialogHost } from '@/components/DialogHost';
import { ScreenContent } from '@/components/ScreenContent';
import { paperTheme } from '@/constants/paperTheme';
import { DialogProvider } from '@/contexts/DialogContext';
import { DoubleTapProvider } from '@/contexts/DoubleTapContext';
import { LocalizationProvider } from '@/contexts/LocalizationContext';
import { SaveStatusProvider } from '@/contexts/SaveStatusContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { SheetProvider } from '@/contexts/SheetContext';
import type { Services } from '@/types/services';
import { useStartup } from '@/utils/hooks/useStartup';

import { StartupErrorScreen } from './StartupErrorScreen';

/** Keeps the splash screen up until the stored data is open, or cannot be opened. */
export function StartupGate({ services, children }: { services: Services; children: ReactNode }) {
  const { appServices, error, retry, archiveProfile, deviceLocale, languagePreference } =
    useStartup(services);

  const isSettled = Boolean(appServices ?? error);
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return (
    <LocalizationProvider preference={languagePreference} deviceLocale={deviceLocale}>
      {error && (
        <StartupErrorScreen error={error} onRetry={retry} onArchiveProfile={archiveProfile} />
      )}
      {appServices && (
        // Sheets and dialogs render in Paper's portal, and see only the contexts above it.
        <ServicesContext value={appServices}>
          <SaveStatusProvider>
            <DoubleTapProvider>
              <DialogProvider>
                <SheetProvider>
                  <PaperProvider theme={paperTheme}>
                    <ScreenContent>{children}</ScreenContent>
                    <DialogHost />
                  </PaperProvider>
                </SheetProvider>
              </DialogProvider>
            </DoubleTapProvider>
          </SaveStatusProvider>
        </ServicesContext>
      )}
    </LocalizationProvider>
  );
}
