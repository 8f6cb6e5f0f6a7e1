import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { frameColors } from '@/constants/theme';

import { CrashScreen } from './CrashScreen';

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: frameColors.background },
};

export function RootStack() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{ headerShown: false, animation }}
        unstable_screenErrorBoundary={CrashScreen}
      >
        <Stack.Screen name="(tabs)" />
        {/* A stroke on a signature pad or a swipe through photos must not go back. */}
        <Stack.Screen name="reports/[reportId]/signatures" options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="reports/[reportId]/photos/[photoId]"
          options={{ gestureEnabled: false }}
        />
      </Stack>
    </ThemeProvider>
  );
}
