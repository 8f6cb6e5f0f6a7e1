import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { KEYBOARD_CLEARANCE } from '@/components/form/Form';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { StepScreen } from '@/components/screen/StepScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { PlusIcon } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { groupPhotosByItem } from '@/domain/workflow/checklist';
import { isReportLocked } from '@/domain/workflow/signing';
import type { ChecklistGroup, ChecklistItem } from '@/types/report';
import { useCanAddRows } from '@/utils/hooks/useCanAddRows';

import { ChecklistItemCard } from './ChecklistItemCard';
import { ChecklistProgress } from './ChecklistProgress';
import { createChecklistRows, type ChecklistRow } from './checklistRows';
import { CustomItemSheet, type CustomItemTarget } from './CustomItemSheet';
import { GroupChips } from './GroupChips';

const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

export function VisualInspectionScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const { field: linkedItemId } = useLocalSearchParams<{ field?: string }>();
  const canAddRows = useCanAddRows();
  const listRef = useRef<FlashListRef<ChecklistRow>>(null);
  const [visibleGroup, setVisibleGroup] = useState<ChecklistGroup>('dc');
  const [sheetTarget, setSheetTarget] = useState<CustomItemTarget | null>(null);

  const rows = createChecklistRows(details.checklistItems, isReportLocked(details));
  const photosByItemId = useMemo(() => groupPhotosByItem(details.photos), [details.photos]);
  const editItem = useCallback(
    (item: ChecklistItem) => setSheetTarget({ group: item.group, item }),
    [],
  );

  const scrollToRow = useCallback((key: string | undefined) => {
    const index = listRef.current?.props.data?.findIndex((row) => row.key === key) ?? -1;
    if (index === -1) return;
    Keyboard.dismiss();
    void listRef.current?.scrollToIndex({ index, animated: false });
  }, []);

  function renderRow(row: ChecklistRow) {
    switch (row.kind) {
      case 'title':
        return <SectionTitle title={t(`group.${row.group}`)} />;
      case 'item':
        // The key keeps a note's text and focus from moving to another item when rows are recycled.
        return (
          <ChecklistItemCard
            key={row.item.id}
            item={row.item}
            photos={photosByItemId.get(row.item.id)}
            isLinked={row.item.id === linkedItemId}
            onEdit={editItem}
          />
        );
      case 'add':
        return (
          <Button
            variant="add"
            icon={PlusIcon}
            label={t('checklist.addItem')}
            onPress={() =>
              canAddRows(details, 'customItems') && setSheetTarget({ group: row.group })
            }
          />
        );
    }
  }

  return (
    <StepScreen details={details} stepId="visual-inspection">
      <ChecklistProgress items={details.checklistItems}>
        <GroupChips
          items={details.checklistItems}
          visibleGroup={visibleGroup}
          onSelectGroup={scrollToRow}
        />
      </ChecklistProgress>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item: row }) => <View style={styles.row}>{renderRow(row)}</View>}
        renderScrollComponent={ChecklistScrollView}
        onLoad={() => scrollToRow(linkedItemId)}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({ viewableItems: [first] }) =>
          first && setVisibleGroup(first.item.group)
        }
        contentContainerStyle={styles.list}
      />
      {sheetTarget && (
        <CustomItemSheet
          reportId={details.report.id}
          {...sheetTarget}
          onClose={() => setSheetTarget(null)}
        />
      )}
    </StepScreen>
  );
}

/** Dragging closes the keyboard, so that a note is never recycled while it has focus. */
function ChecklistScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={(event) => {
        Keyboard.dismiss();
        props.onScrollBeginDrag?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
