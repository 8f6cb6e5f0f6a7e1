import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { cardColors, radii, spacing, typography } from '@/constants/theme';

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: cardColors.background,
  },
  title: { ...typography.strong, color: cardColors.text },
});
