import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { LucideIcon } from '@/constants/icons';
import { cardColors, radii, sizes, spacing } from '@/constants/theme';

interface PickerButtonProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  icon: LucideIcon;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerButton({
  label,
  text,
  isPlaceholder,
  icon: Icon,
  onPress,
}: PickerButtonProps) {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={styles.button}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <AppText
        color={isPlaceholder ? cardColors.placeholder : undefined}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon size={20} color={cardColors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: cardColors.fieldBorder,
    borderRadius: radii.control,
  },
  text: { flex: 1, fontSize: 16 },
});
