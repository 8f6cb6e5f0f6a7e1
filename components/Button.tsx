import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { LucideIcon } from '@/constants/icons';
import {
  cardColors,
  frameColors,
  frameTones,
  radii,
  sizes,
  solidColors,
  spacing,
} from '@/constants/theme';

import { AppText } from './AppText';

const VARIANTS = {
  primary: { text: frameColors.accentText, fill: frameColors.accent, border: frameColors.accent },
  secondary: { text: cardColors.text, fill: cardColors.control, border: cardColors.control },
  danger: { text: cardColors.background, fill: solidColors.error, border: solidColors.error },
  frame: { text: frameColors.text, fill: frameColors.surface, border: frameColors.border },
  frameDanger: {
    text: frameTones.error.text,
    fill: frameColors.surface,
    border: frameColors.border,
  },
  add: { text: frameColors.accent, fill: frameColors.background, border: frameColors.dashedBorder },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows the icon alone. The label is still read out. */
  isLabelHidden?: boolean;
  /** Read out instead of an abbreviated label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's Button cuts long labels off instead of wrapping. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isLabelHidden = false,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { text, fill, border } = VARIANTS[variant];
  const isOnBlack = fill === frameColors.surface || fill === frameColors.background;
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      borderless
      rippleColor={isOnBlack ? frameColors.ripple : cardColors.ripple}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        variant === 'add' && styles.dashed,
        isLabelHidden && styles.iconOnly,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {isBusy ? <ActivityIndicator color={text} /> : Icon && <Icon size={20} color={text} />}
        {!isLabelHidden && (
          <AppText variant="button" color={text} style={styles.label} maxFontSizeMultiplier={1.6}>
            {label}
          </AppText>
        )}
        {TrailingIcon && <TrailingIcon size={20} color={text} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  dashed: { borderStyle: 'dashed' },
  iconOnly: { flexGrow: 0, minWidth: sizes.control },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { textAlign: 'center' },
});
