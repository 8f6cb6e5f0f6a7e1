import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fonts, frameColors } from '@/constants/theme';
import type { Services } from '@/types/services';
import { createQueryClient, queryKeys } from '@/utils/hooks/queryClient';

import { StartupGate } from './StartupGate';

export type CreateServices = () => Services | Promise<Services>;

interface AppProvidersProps {
  createServices: CreateServices;
  children: ReactNode;
}

const FONT_FILES = {
  [fonts.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [fonts.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
  [fonts.semiBold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
};

export function AppProviders({ createServices, children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { data: services } = useQuery(
    { queryKey: queryKeys.services, queryFn: () => createServices(), throwOnError: true },
    queryClient,
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            {services && (areFontsLoaded || fontError) && (
              <StartupGate services={services}>{children}</StartupGate>
            )}
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: frameColors.background },
});
