import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { frameColors, sizes, spacing } from '@/constants/theme';

import { SaveFailureBanner } from './SaveFailureBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  banner?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ banner, footer, children, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  // Screens without a parent are tabs, whose bar already covers the bottom inset.
  const bottomInset = headerProps.parentRoute ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenHeader {...headerProps} />
      <SaveFailureBanner />
      {banner}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
            <View style={styles.footerColumn}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const column = { width: '100%', maxWidth: sizes.maxColumnWidth, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: frameColors.background },
  body: { ...column, flex: 1 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: frameColors.border,
    backgroundColor: frameColors.background,
  },
  footerColumn: { ...column, paddingHorizontal: spacing.lg, gap: spacing.sm },
});
