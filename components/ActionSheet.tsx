import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from '@/constants/icons';
import { cardTones, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface ActionSheetProps {
  title: string;
  actions: { label: string; icon: LucideIcon; isDestructive?: boolean; onPress(): void }[];
  onDismiss(): void;
}

export function ActionSheet({ title, actions, onDismiss }: ActionSheetProps) {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            style={styles.action}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          >
            <IconCircle
              icon={icon}
              colors={cardTones[isDestructive ? 'error' : 'neutral']}
              size={40}
            />
            <AppText variant="strong" color={isDestructive ? cardTones.error.text : undefined}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: sizes.control + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
