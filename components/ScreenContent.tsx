import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialog } from '@/contexts/DialogContext';
import { useOpenSheets } from '@/contexts/SheetContext';

/** Hides the screens from screen readers while a sheet or dialog covers them. */
export function ScreenContent({ children }: { children: ReactNode }) {
  const { openDialog } = useDialog();
  const { openSheetCount } = useOpenSheets();
  return (
    <View
      collapsable={false}
      aria-hidden={openDialog !== null || openSheetCount > 0}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
