import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Appearance } from '@/constants/appearances';
import { cardTones, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';

interface StatusBadgeProps extends Appearance {
  label: string;
  accessibilityLabel?: string;
  isUppercase?: boolean;
}

export const StatusBadge = memo(function StatusBadge({
  tone,
  icon: Icon,
  label,
  accessibilityLabel,
  isUppercase = false,
}: StatusBadgeProps) {
  const { text, fill } = cardTones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Icon size={14} color={text} />
      <AppText
        variant="badge"
        color={text}
        aria-label={accessibilityLabel}
        style={isUppercase && styles.uppercase}
      >
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.control,
  },
  uppercase: { textTransform: 'uppercase', letterSpacing: 0.2 },
});
