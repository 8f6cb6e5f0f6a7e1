import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { HEADER_FONT_SCALE_LIMIT } from '@/components/screen/ScreenHeader';
import { frameColors, frameTones, solidColors, spacing } from '@/constants/theme';
import { countVerdicts } from '@/domain/workflow/checklist';
import type { ChecklistItem } from '@/types/report';

const TEXT_PROPS = { variant: 'strong', maxFontSizeMultiplier: HEADER_FONT_SCALE_LIMIT } as const;

export function ChecklistProgress({
  items,
  children,
}: {
  items: ChecklistItem[];
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { unset, pass, na, fail } = countVerdicts(items);
  return (
    <View style={styles.panel}>
      <View style={styles.counter}>
        <AppText color={frameColors.text} {...TEXT_PROPS}>
          {`${t('checklist.assessed', { assessed: items.length - unset, total: items.length })}, `}
          <AppText color={fail > 0 ? frameTones.error.text : frameColors.text} {...TEXT_PROPS}>
            {t('checklist.failed', { failed: fail })}
          </AppText>
        </AppText>
        <ProgressBar
          totalCount={items.length}
          segments={[
            { count: pass + na, color: frameTones.ok.text },
            { count: fail, color: solidColors.error },
          ]}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
    backgroundColor: frameColors.surface,
  },
  counter: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
