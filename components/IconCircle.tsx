import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from '@/constants/icons';
import { radii, type ColorPair } from '@/constants/theme';

interface IconCircleProps {
  icon: LucideIcon;
  colors: ColorPair;
  size?: number;
}

export function IconCircle({ icon: Icon, colors, size = 44 }: IconCircleProps) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors.fill }]}>
      <Icon size={size / 2} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
