import { StyleSheet } from 'react-native';

import { frameColors, spacing } from '@/constants/theme';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText
      variant="strong"
      role="heading"
      color={frameColors.secondaryText}
      numberOfLines={2}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
