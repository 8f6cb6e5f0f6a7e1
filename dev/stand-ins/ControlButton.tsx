import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';

import { cardColors, radii } from '@/constants/theme';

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
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pressed: { backgroundColor: cardColors.ripple },
});
