import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fonts, frameColors, spacing } from '@/constants/theme';

import { Panel } from './Panel';
import { PhoneFrame } from './PhoneFrame';
import { SingleTabGuard } from './SingleTabGuard';

const MIN_FRAMED_WIDTH_PX = 900;
/** As on a phone: multiline inputs grow, inputs have no focus ring, and icons do not shrink. */
const NATIVE_STYLES =
  'textarea { field-sizing: content } input { outline: none } svg { flex-shrink: 0 }';
/**
 * The web stack hides a covered screen with `display: none`. FlashList would measure its rows as
 * 0 px high and mount all of them, so the screen keeps its layout.
 */
const COVERED_SCREEN_STYLES =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';

export function PreviewPage({ children }: { children: ReactNode }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH_PX;
  // The app loads the same fonts, but a second tab never mounts it.
  const [areFontsLoaded] = useFonts({
    [fonts.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
    [fonts.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
    [fonts.semiBold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  });

  return (
    <View style={[styles.page, isFramed && styles.framedPage]}>
      <style>{NATIVE_STYLES}</style>
      <style>{COVERED_SCREEN_STYLES}</style>
      {areFontsLoaded && (
        <SingleTabGuard>
          <PhoneFrame isVisible={isFramed}>{children}</PhoneFrame>
          {isFramed && <Panel />}
        </SingleTabGuard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: frameColors.background },
  framedPage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: '4%',
    padding: spacing.lg,
    backgroundColor: '#E7EAEF',
  },
});
