import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChevronRightIcon } from '@/constants/icons';
import { cardColors, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface LinkRowProps {
  leading: ReactNode;
  title: string;
  detail?: string;
  onPress(): void;
  children?: ReactNode;
}

/** A row inside a card that opens something. */
export function LinkRow({ leading, title, detail, onPress, children }: LinkRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.texts}>
        <AppText variant="medium">{title}</AppText>
        {detail ? (
          <AppText variant="detail" color={cardColors.secondaryText}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      <ChevronRightIcon size={20} color={cardColors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // Stays beside the first lines of a long text.
  leading: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget - spacing.xs,
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 2 },
});
