import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { LucideIcon } from '@/constants/icons';
import { fonts, radii, sizes, spacing, type ColorPair } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface NoticeProps {
  colors: ColorPair;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress(): void };
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** With less room than this for the message, the action moves below it. */
const MIN_MESSAGE_WIDTH = 150;
const MAX_ACTION_WIDTH = 124;

/** A tinted message with an optional action. */
export function Notice({
  colors,
  icon: Icon,
  message,
  action,
  maxFontScale = 2,
  style,
}: NoticeProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const textProps = {
    variant: 'label',
    color: colors.text,
    maxFontSizeMultiplier: maxFontScale,
  } as const;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors.fill }, style]}>
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon size={18} color={colors.text} />
        <AppText {...textProps} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, { maxWidth: MAX_ACTION_WIDTH * fontScale }]}
        >
          <AppText {...textProps} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { fontFamily: fonts.bold, textDecorationLine: 'underline', textAlign: 'right' },
});
