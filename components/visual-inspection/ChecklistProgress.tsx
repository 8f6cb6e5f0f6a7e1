import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { HEADER_FONT_SCALE_LIMIT } from '@/components/screen/ScreenHeader';
import { Touchable } from '@/components/Touchable';
import { CHECKLIST_GROUPS } from '@/constants/checklist';
import { frameColors, frameTones, radii, sizes, solidColors, spacing } from '@/constants/theme';
import { countVerdicts } from '@/domain/workflow/checklist';
import type { ChecklistGroup, ChecklistItem } from '@/types/report';

interface ChecklistProgressProps {
  items: ChecklistItem[];
  visibleGroup: ChecklistGroup;
  onSelectGroup(group: ChecklistGroup): void;
}

const TEXT_PROPS = { maxFontSizeMultiplier: HEADER_FONT_SCALE_LIMIT };

export function ChecklistProgress({ items, visibleGroup, onSelectGroup }: ChecklistProgressProps) {
  const { t } = useTranslation();
  const { unset, pass, na, fail } = countVerdicts(items);
  return (
    <View style={styles.panel}>
      <View style={styles.counter}>
        <AppText variant="strong" color={frameColors.text} {...TEXT_PROPS}>
          {`${t('checklist.assessed', { assessed: items.length - unset, total: items.length })}, `}
          <AppText
            variant="strong"
            color={fail > 0 ? frameTones.error.text : frameColors.text}
            {...TEXT_PROPS}
          >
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
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {CHECKLIST_GROUPS.map((group) => {
          const groupItems = items.filter((item) => item.group === group);
          const assessedCount = groupItems.length - countVerdicts(groupItems).unset;
          const isVisible = group === visibleGroup;
          return (
            <Touchable
              key={group}
              role="tab"
              aria-selected={isVisible}
              onPress={() => onSelectGroup(group)}
              style={styles.chipTarget}
            >
              <View style={[styles.chip, isVisible && styles.visibleChip]}>
                <AppText
                  variant="badge"
                  color={isVisible ? frameColors.accentText : frameColors.text}
                  {...TEXT_PROPS}
                >
                  {`${t(`checklist.group.${group}`)} ${assessedCount}/${groupItems.length}`}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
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
  chips: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: 6 },
  chipTarget: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 9,
    paddingVertical: 9,
    borderRadius: radii.round,
    backgroundColor: frameColors.border,
  },
  visibleChip: { backgroundColor: frameColors.accent },
});
