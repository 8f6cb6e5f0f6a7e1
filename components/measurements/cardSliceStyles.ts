import { StyleSheet } from 'react-native';

import { cardColors, radii, spacing } from '@/constants/theme';

/** List rows that together look like one card. */
export const cardSliceStyles = StyleSheet.create({
  slice: {
    paddingHorizontal: spacing.lg,
    backgroundColor: cardColors.background,
    // Rows start on fractional pixels. The overlap keeps the black screen from showing between them.
    marginBottom: -1,
  },
  first: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
