import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ActionSheet } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { frameColors, radii, solidColors, spacing } from '@/constants/theme';
import type { ReportSummary } from '@/types/report';
import { getReportName } from '@/utils/getReportName';
import { useReportActions } from '@/utils/hooks/useReportActions';
import { routes } from '@/utils/routes';

import { ReportCard } from './ReportCard';

export function SwipeableReportCard({ report }: { report: ReportSummary }) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release of a swipe can also arrive as a press on the card.
  const isSwiped = useRef(false);
  // The actions cost as much to render as the card, so they wait for the first swipe.
  const [hasSwipeActions, setHasSwipeActions] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuActions = useReportActions().listMenuActions(report);

  // The list recycles this component for other reports.
  useEffect(() => {
    if (isSwiped.current) swipeableRef.current?.reset();
    isSwiped.current = false;
  }, [report.id]);

  // Hidden from screen readers, which reach the same actions through the card's menu.
  function renderSwipeActions() {
    return (
      <View style={styles.actions} aria-hidden>
        {hasSwipeActions &&
          menuActions.map(({ label, icon: Icon, isDestructive, onPress }) => (
            <Touchable
              key={label}
              focusable={false}
              style={[styles.action, isDestructive && styles.destructiveAction]}
              onPress={() => {
                swipeableRef.current?.close();
                onPress();
              }}
            >
              <Icon size={22} color={frameColors.text} />
              <AppText variant="badge" color={frameColors.text} maxFontSizeMultiplier={1.2}>
                {label}
              </AppText>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        renderRightActions={renderSwipeActions}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => {
          isSwiped.current = true;
          setHasSwipeActions(true);
        }}
        onSwipeableClose={() => (isSwiped.current = false)}
        childrenContainerStyle={styles.card}
      >
        <ReportCard
          report={report}
          onPress={() => !isSwiped.current && router.navigate(routes.overview(report.id))}
          onOpenMenu={() => !isSwiped.current && setIsMenuOpen(true)}
        />
      </Swipeable>
      {isMenuOpen && (
        <ActionSheet
          title={getReportName(report, t)}
          actions={menuActions}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  // Opaque, so that the actions below do not show through the margin or a pressed card.
  card: { paddingHorizontal: spacing.lg, backgroundColor: frameColors.background },
  actions: { width: 192, flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.lg },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: frameColors.border,
  },
  destructiveAction: { backgroundColor: solidColors.error },
});
