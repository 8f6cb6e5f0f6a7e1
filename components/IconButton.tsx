import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import type { LucideIcon } from '@/constants/icons';
import { cardColors, radii, sizes } from '@/constants/theme';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: string;
  isDisabled?: boolean;
}

const ICON_SIZE = 22;
const DISABLED_OPACITY = 0.3;

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = cardColors.secondaryText,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <PaperIconButton
      icon={() => (
        <Icon size={ICON_SIZE} color={color} opacity={isDisabled ? DISABLED_OPACITY : 1} />
      )}
      iconColor={color}
      size={ICON_SIZE}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={0}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: 0,
    borderRadius: radii.control,
  },
});
