import { StyleSheet } from 'react-native';

import { Notice, type NoticeProps } from '@/components/Notice';
import { spacing } from '@/constants/theme';

/** A notice across the full width, below the header. */
export function Banner(props: NoticeProps) {
  return <Notice {...props} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { borderRadius: 0, paddingHorizontal: spacing.lg } });
