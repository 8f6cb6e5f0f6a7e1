import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChevronDownIcon } from '@/constants/icons';
import { cardColors, spacing } from '@/constants/theme';

import { Button } from './Button';

interface ExpandableListProps<Item> {
  items: Item[];
  initialCount: number;
  hasDividers?: boolean;
  renderItem(item: Item, index: number): ReactNode;
}

/** A report can have thousands of defects or missing fields, which are never rendered at once. */
const EXPANSION_COUNT = 50;

export function ExpandableList<Item>({
  items,
  initialCount,
  hasDividers = true,
  renderItem,
}: ExpandableListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <View style={styles.list}>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>
          {hasDividers && index > 0 && <View style={styles.divider} />}
          {renderItem(item, index)}
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('common.showMore', { number: hiddenCount })}
          trailingIcon={ChevronDownIcon}
          onPress={() => setVisibleCount(visibleCount + EXPANSION_COUNT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  divider: { height: 1, backgroundColor: cardColors.divider },
});
