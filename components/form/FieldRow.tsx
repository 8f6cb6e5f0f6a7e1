import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

const MIN_FIELD_WIDTH = 145;
/** The screen margin and the card padding on both sides, and the gap between two fields. */
const HORIZONTAL_INSET = 4 * spacing.lg + spacing.md;

/** Whether two fields are too wide, at this screen width and font size, to share a row. */
export function useAreFieldsStacked(minFieldWidth = MIN_FIELD_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, sizes.maxColumnWidth) - HORIZONTAL_INSET < 2 * minFieldWidth * fontScale;
}

/** Two fields side by side, or stacked where they do not fit. */
export function FieldRow({
  minFieldWidth,
  children,
}: {
  minFieldWidth?: number;
  children: ReactNode;
}) {
  const isStacked = useAreFieldsStacked(minFieldWidth);
  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      {Children.map(children, (child) => (
        <View style={!isStacked && styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
