import { StyleSheet, View } from 'react-native';

import { frameColors, radii } from '@/constants/theme';

interface ProgressBarProps {
  totalCount: number;
  segments: { count: number; color: string }[];
}

/** Decorative: the text beside it states the same figures. */
export function ProgressBar({ totalCount, segments }: ProgressBarProps) {
  return (
    <View style={styles.track} aria-hidden>
      {segments.map(({ count, color }) => (
        <View
          key={color}
          style={{ width: `${(count / totalCount) * 100}%`, backgroundColor: color }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: frameColors.border,
  },
});
