import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { XIcon } from '@/constants/icons';
import { cardColors, frameColors, radii, sizes, spacing } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';
import { useOpenSheets } from '@/contexts/SheetContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  onDismiss(): void;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const FADE_DURATION_MS = 150;

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps) {
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

/**
 * A portal passes props on one render late, which would rewrite a controlled input. A sheet that
 * holds text in its state therefore renders this panel, inside a portal of its own.
 */
export function SheetPanel({ title, onDismiss, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const fadeInStyle = useFadeIn();
  const titleId = useId();
  const { openDialog } = useDialog();
  const { registerSheet } = useOpenSheets();
  useEffect(() => registerSheet(), [registerSheet]);
  useBackButton(onDismiss);

  return (
    <Animated.View
      aria-hidden={openDialog !== null}
      onAccessibilityEscape={onDismiss}
      style={[styles.overlay, fadeInStyle]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.md }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          role="dialog"
          aria-labelledby={titleId}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText
              id={titleId}
              variant="header"
              role="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon={XIcon} label={t('common.close')} onPress={onDismiss} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** Reanimated skips the transition when the phone is set to reduce motion. */
function useFadeIn() {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

function useBackButton(onBack: () => void) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: frameColors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: cardColors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
});
