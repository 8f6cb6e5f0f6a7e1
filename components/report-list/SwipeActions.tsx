import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { frameColors, radii, solidColors, spacing } from '@/constants/theme';
import type { ReportSummary } from '@/types/report';
import { useReportActions } from '@/utils/hooks/useReportActions';

/** Hidden from screen readers, which reach the same actions through the card's menu. */
export function SwipeActions({ report, onSelect }: { report: ReportSummary; onSelect(): void }) {
  const actions = useReportActions().listMenuActions(report);
  return (
    <View style={styles.actions} aria-hidden>
      {actions.map(({ label, icon: Icon, isDestructive, onPress }) => (
        <Touchable
          key={label}
          focusable={false}
          style={[styles.action, isDestructive && styles.destructiveAction]}
          onPress={() => {
            onSelect();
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

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row', gap: spacing.sm },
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
