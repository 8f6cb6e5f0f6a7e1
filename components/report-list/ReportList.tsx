import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PlusIcon, SearchXIcon } from '@/constants/icons';
import { frameColors, radii, spacing } from '@/constants/theme';
import { searchReports } from '@/domain/searchReports';
import type { ReportSummary } from '@/types/report';
import { useReportActions } from '@/utils/hooks/useReportActions';

import { SearchField } from './SearchField';
import { SwipeableReportCard } from './SwipeableReportCard';

interface ReportListProps {
  reports: ReportSummary[];
}

/** With an anchor, a new report would be inserted out of view above the first card. */
const WITHOUT_SCROLL_ANCHOR = { disabled: true };

/** About one card beyond the screen, since a search keystroke renders every mounted card. */
const DRAW_DISTANCE = 120;

function renderReport({ item }: { item: ReportSummary }) {
  return <SwipeableReportCard report={item} />;
}

export const ReportList = memo(function ReportList({ reports }: ReportListProps) {
  const { createReport } = useReportActions();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchReports(reports, deferredQuery), [reports, deferredQuery]);

  return (
    <>
      <SearchField query={query} onChangeQuery={setQuery} />
      {matches.length === 0 ? (
        <EmptyState
          icon={SearchXIcon}
          title={t('search.noMatch.title')}
          message={t('search.noMatch.message')}
        >
          <Button variant="frame" label={t('search.showAll')} onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <FlashList
          data={matches}
          renderItem={renderReport}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHOR}
          drawDistance={DRAW_DISTANCE}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={styles.list}
        />
      )}
      <View style={styles.floatingAction}>
        <Button
          label={t('reports.new')}
          icon={PlusIcon}
          onPress={createReport}
          style={styles.floatingButton}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  list: { paddingBottom: 88 },
  floatingAction: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.dialog,
    boxShadow: `0 2px 12px ${frameColors.backdrop}`,
  },
  floatingButton: { minHeight: 56, paddingHorizontal: spacing.xs, borderRadius: radii.dialog },
});
