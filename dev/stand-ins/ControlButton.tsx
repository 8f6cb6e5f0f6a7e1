import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';

import { cardColors, radii, sizes } from '@/constants/theme';

interface ControlButtonProps {
  Icon: LucideIcon;
  label: string;
  onPress(): void;
}

export function ControlButton({ Icon, label, onPress }: ControlButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Icon size={20} color={cardColors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pressed: { backgroundColor: cardColors.ripple },
});
