import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { LucideIcon } from '@/constants/icons';
import { fonts, radii, sizes, spacing, type ColorPair } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface NoticeProps {
  colors: ColorPair;
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A tinted message with an optional action. */
export function Notice({ colors, icon: Icon, message, action, style }: NoticeProps) {
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors.fill }, style]}>
      <View style={styles.message}>
        <Icon size={18} color={colors.text} />
        <AppText variant="label" color={colors.text} style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={colors.text} style={styles.actionLabel}>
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
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: 10 },
  text: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
  },
  actionLabel: { fontFamily: fonts.bold, textDecorationLine: 'underline', textAlign: 'right' },
});
