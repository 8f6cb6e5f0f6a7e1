import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HEADER_FONT_SCALE_LIMIT } from '@/components/screen/ScreenHeader';
import { Touchable } from '@/components/Touchable';
import { CHECKLIST_GROUPS } from '@/constants/checklist';
import { frameColors, radii, sizes, spacing } from '@/constants/theme';
import { countVerdicts } from '@/domain/workflow/checklist';
import type { ChecklistGroup, ChecklistItem } from '@/types/report';

interface GroupChipsProps {
  items: ChecklistItem[];
  visibleGroup: ChecklistGroup;
  onSelectGroup(group: ChecklistGroup): void;
}

export function GroupChips({ items, visibleGroup, onSelectGroup }: GroupChipsProps) {
  const scrollViewRef = useRef<ScrollView>(null);

  // On a narrow screen the row scrolls, and the chip of the visible group stays in view.
  const isInSecondHalf = CHECKLIST_GROUPS.indexOf(visibleGroup) >= CHECKLIST_GROUPS.length / 2;
  useEffect(() => {
    if (isInSecondHalf) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {CHECKLIST_GROUPS.map((group) => {
        const groupItems = items.filter((item) => item.group === group);
        const assessedCount = groupItems.length - countVerdicts(groupItems).unset;
        return (
          <GroupChip
            key={group}
            group={group}
            progress={`${assessedCount}/${groupItems.length}`}
            isSelected={group === visibleGroup}
            onSelect={onSelectGroup}
          />
        );
      })}
    </ScrollView>
  );
}

interface GroupChipProps {
  group: ChecklistGroup;
  progress: string;
  isSelected: boolean;
  onSelect(group: ChecklistGroup): void;
}

const GroupChip = memo(function GroupChip({
  group,
  progress,
  isSelected,
  onSelect,
}: GroupChipProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(group)}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="badge"
          color={isSelected ? frameColors.accentText : frameColors.text}
          maxFontSizeMultiplier={HEADER_FONT_SCALE_LIMIT}
        >
          {`${t(`checklist.group.${group}`)} ${progress}`}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chips: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: 6 },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    padding: 9,
    borderRadius: radii.round,
    backgroundColor: frameColors.border,
  },
  selectedChip: { backgroundColor: frameColors.accent },
});
