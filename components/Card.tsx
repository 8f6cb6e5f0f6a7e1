import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from '@/constants/icons';
import { cardColors, frameColors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface CardProps {
  title?: string;
  icon?: LucideIcon;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ title, icon: Icon, accessory, children }: CardProps) {
  const titleId = useId();
  return (
    <View role="group" aria-labelledby={title && titleId} style={cardStyles.white}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.heading}>
            {Icon && <Icon size={20} color={cardColors.text} />}
            <AppText id={titleId} variant="title" role="heading">
              {title}
            </AppText>
          </View>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const cardShape = { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md };

/** For cards that are pressable or need their own layout. */
export const cardStyles = StyleSheet.create({
  white: { ...cardShape, backgroundColor: cardColors.background },
  dark: {
    ...cardShape,
    backgroundColor: frameColors.surface,
    borderWidth: 1,
    borderColor: frameColors.border,
  },
});

const styles = StyleSheet.create({
  header: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
});
