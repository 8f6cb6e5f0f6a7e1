import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { LucideIcon } from '@/constants/icons';
import { cardTones, radii, sizes, spacing } from '@/constants/theme';

interface SuggestionChipProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** Fills fields with one tap. */
export function SuggestionChip({ icon: Icon, label, onPress }: SuggestionChipProps) {
  return (
    <Touchable
      style={styles.chip}
      onPress={() => {
        // A focused field would keep showing its own text.
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Icon size={18} color={cardTones.info.text} />
      <AppText variant="label" color={cardTones.info.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: cardTones.info.fill,
  },
});
