import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface FieldRowProps {
  minFieldWidth?: number;
  children: ReactNode;
}

/** Fields side by side, or stacked on a narrow screen and at large font sizes. */
export function FieldRow({ minFieldWidth = 150, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minFieldWidth * fontScale }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
