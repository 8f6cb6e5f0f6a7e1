import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { frameColors, spacing } from '@/constants/theme';

import { AppText } from './AppText';

export function LoadingState({ message, children }: { message: string; children?: ReactNode }) {
  return (
    <View style={styles.container} aria-live="polite">
      <ActivityIndicator size="large" color={frameColors.accent} aria-label={message} />
      <AppText color={frameColors.secondaryText} style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  message: { textAlign: 'center' },
});
