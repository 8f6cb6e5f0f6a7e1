import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from '@/constants/icons';
import { frameColors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Touchable } from './Touchable';

interface SummaryCardProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  detailColor?: string;
  actionIcon: LucideIcon;
  isExpanded?: boolean;
  onPress(): void;
}

/** A dark card that sums up a group of fields and opens them. */
export function SummaryCard({
  icon: Icon,
  title,
  detail,
  detailColor = frameColors.secondaryText,
  actionIcon: ActionIcon,
  isExpanded,
  onPress,
}: SummaryCardProps) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={[cardStyles.dark, styles.card]}>
      <Icon size={22} color={frameColors.accent} />
      <View style={styles.texts}>
        <AppText variant="strong" color={frameColors.text} numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color={detailColor} numberOfLines={4}>
          {detail}
        </AppText>
      </View>
      <ActionIcon size={20} color={frameColors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1 },
});
