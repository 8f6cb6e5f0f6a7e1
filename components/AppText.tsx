import { StyleSheet, Text, type TextProps } from 'react-native';

import { cardColors, typography } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  /** Defaults to the text colour of a card. */
  color?: string;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[styles.text, typography[variant], color !== undefined && { color }, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { color: cardColors.text, flexShrink: 1, minWidth: 0 } });
