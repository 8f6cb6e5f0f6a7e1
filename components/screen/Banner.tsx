import { StyleSheet } from 'react-native';

import { Notice, type NoticeProps } from '@/components/Notice';
import { spacing } from '@/constants/theme';

import { HEADER_FONT_SCALE_LIMIT } from './ScreenHeader';

/** A notice across the full width, below the header. */
export function Banner(props: NoticeProps) {
  return <Notice {...props} maxFontScale={HEADER_FONT_SCALE_LIMIT} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { borderRadius: 0, paddingHorizontal: spacing.lg } });
