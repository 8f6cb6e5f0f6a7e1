import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ReportMenu } from '@/components/ReportMenu';
import { frameColors, spacing } from '@/constants/theme';
import type { ReportSummary } from '@/types/report';
import { routes } from '@/utils/routes';

import { ReportCard } from './ReportCard';
import { SwipeActions } from './SwipeActions';

/** The list recycles this component on each search keystroke, so the swipe props stay constant. */
export function SwipeableReportCard({ report }: { report: ReportSummary }) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release of a swipe can also arrive as a press on the card.
  const isSwiped = useRef(false);
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useEffect(() => {
    if (isSwiped.current) swipeableRef.current?.reset();
    isSwiped.current = false;
  }, [report.id]);

  const handleSwipeStart = useCallback(() => {
    isSwiped.current = true;
    setHasBeenSwiped(true);
  }, []);
  const handleSwipeClose = useCallback(() => {
    isSwiped.current = false;
  }, []);

  const swipedReport = hasBeenSwiped ? report : null;
  const renderActions = useCallback(
    () => (
      <View style={styles.actions}>
        {swipedReport && (
          <SwipeActions report={swipedReport} onSelect={() => swipeableRef.current?.close()} />
        )}
      </View>
    ),
    [swipedReport],
  );

  return (
    <View style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        renderRightActions={renderActions}
        overshootRight={false}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableClose={handleSwipeClose}
        childrenContainerStyle={styles.card}
      >
        <ReportCard
          report={report}
          onPress={() => !isSwiped.current && router.navigate(routes.overview(report.id))}
          onOpenMenu={() => !isSwiped.current && setIsMenuOpen(true)}
        />
      </Swipeable>
      {isMenuOpen && <ReportMenu report={report} onDismiss={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  // Opaque, so that the actions below do not show through the margin or a pressed card.
  card: { paddingHorizontal: spacing.lg, backgroundColor: frameColors.background },
  actions: { width: 192, paddingRight: spacing.lg },
});
