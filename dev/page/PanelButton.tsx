import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet, Text } from 'react-native';

import { cardColors, radii, spacing, typography } from '@/constants/theme';

interface PanelButtonProps {
  Icon: LucideIcon;
  label: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function PanelButton({ Icon, label, isBusy, isDisabled, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed]}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator size={18} color={cardColors.text} />
      ) : (
        <Icon size={18} color={cardColors.text} />
      )}
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: cardColors.control,
  },
  dimmed: { opacity: 0.6 },
  label: { ...typography.label, color: cardColors.text },
});
