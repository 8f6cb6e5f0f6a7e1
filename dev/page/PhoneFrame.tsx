import BatteryFullIcon from 'lucide-react-native/icons/battery-full';
import PlaneIcon from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { frameColors, radii, spacing, typography } from '@/constants/theme';

interface PhoneFrameProps {
  /** Without the frame the app fills the window. It stays mounted when this changes. */
  isVisible: boolean;
  children: ReactNode;
}

export function PhoneFrame({ isVisible, children }: PhoneFrameProps) {
  return (
    <View style={isVisible ? styles.phone : styles.screen}>
      {isVisible && (
        <View aria-hidden style={styles.statusBar}>
          <Text style={styles.clock}>9:41</Text>
          <PlaneIcon size={15} color={frameColors.text} fill={frameColors.text} />
          <BatteryFullIcon size={22} color={frameColors.text} />
        </View>
      )}
      <View style={styles.screen}>{children}</View>
      {isVisible && <View style={styles.homeIndicator} />}
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    width: 390,
    height: 844,
    // Scaling the frame to fit a low window would offset the signature pad's coordinates.
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: 44,
    backgroundColor: frameColors.background,
    boxShadow: '0 0 0 6px #000, 0 0 0 8px #52565E, 0 24px 60px rgba(15, 23, 42, 0.35)',
  },
  screen: { flex: 1, overflow: 'hidden' },
  statusBar: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 30,
  },
  clock: { ...typography.strong, flex: 1, color: frameColors.text },
  homeIndicator: {
    width: 134,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: frameColors.text,
  },
});
