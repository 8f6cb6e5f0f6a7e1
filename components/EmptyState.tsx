import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LucideIcon } from '@/constants/icons';
import { frameColors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  /** Defaults to the brand mark. */
  icon?: LucideIcon;
  title: string;
  message: string;
  /** The actions that resolve the state. */
  children: ReactNode;
}

const ICON_COLORS = { text: frameColors.accent, fill: frameColors.surface };

/** Fills the screen for an empty, blocked or failed state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {icon ? <IconCircle icon={icon} colors={ICON_COLORS} size={88} /> : <BrandMark size={112} />}
      <AppText
        variant="display"
        role="heading"
        color={frameColors.text}
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      <AppText color={frameColors.secondaryText} style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const column = { width: '100%', maxWidth: 340 } as const;

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  text: { ...column, marginTop: spacing.sm, textAlign: 'center', flexShrink: 0 },
  title: { marginTop: spacing.xl },
  actions: { ...column, marginTop: spacing.xl, gap: spacing.md },
});
