import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { CopyIcon } from '@/constants/icons';
import { cardColors, radii, spacing, typography } from '@/constants/theme';
import { tabLock } from '@/dev/control/tabLock';

/** After a reload, the previous page can hold the lock for a moment. */
const NOTICE_DELAY_MS = 1000;

export function SingleTabGuard({ children }: { children: ReactNode }) {
  const [hasLock, setHasLock] = useState(false);
  const [isNoticeDue, setIsNoticeDue] = useState(false);

  useEffect(() => {
    void tabLock.then(() => setHasLock(true));
    const timer = setTimeout(() => setIsNoticeDue(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (hasLock) return children;
  if (!isNoticeDue) return null;
  return (
    <View role="alert" style={styles.notice}>
      <CopyIcon size={32} color={cardColors.text} />
      <Text style={styles.title}>The preview is open in another tab</Text>
      <Text style={styles.message}>
        Only one tab can use its database. Close the other tab, and the app starts here.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: 340,
    margin: 'auto',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    backgroundColor: cardColors.background,
  },
  title: { ...typography.title, textAlign: 'center', color: cardColors.text },
  message: { ...typography.body, textAlign: 'center', color: cardColors.secondaryText },
});
