import type { Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { IconButton } from '@/components/IconButton';
import { ChevronLeftIcon } from '@/constants/icons';
import { frameColors, spacing } from '@/constants/theme';
import { navigateBack } from '@/utils/routes';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back button, which goes here if the screen has no history. */
  parentRoute?: Href;
  hasBrandMark?: boolean;
  accessory?: ReactNode;
}

/** As in the system's navigation bars, text that never scrolls away grows less than content. */
export const HEADER_FONT_SCALE_LIMIT = 1.25;

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  parentRoute,
  hasBrandMark,
  accessory,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_FONT_SCALE_LIMIT };
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, !parentRoute && styles.rowWithoutBack]}>
        {parentRoute && (
          <IconButton
            icon={ChevronLeftIcon}
            label={t('common.back')}
            color={frameColors.text}
            onPress={() => navigateBack(parentRoute)}
          />
        )}
        {hasBrandMark && <BrandMark size={34} />}
        <View style={styles.titles}>
          <AppText variant="header" role="heading" color={frameColors.text} {...textProps}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={frameColors.secondaryText} {...textProps}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { borderBottomWidth: 2, borderBottomColor: frameColors.accent },
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  rowWithoutBack: { paddingLeft: spacing.lg, gap: 10 },
  titles: { flex: 1, marginRight: spacing.sm },
});
