import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { cardColors, radii, spacing } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

const MAX_WIDTH = 350;

/** Shows the dialog that `showDialog` opened. */
export function DialogHost() {
  const { t } = useTranslation();
  const { openDialog } = useDialog();
  const titleId = useId();
  const { width, height } = useWindowDimensions();
  if (!openDialog) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive, close } = openDialog;
  // On iOS, Paper splits these between two nested views, so percentages would clip the buttons.
  const size = { width: Math.min(MAX_WIDTH, width * 0.9), maxHeight: height * 0.8 };
  return (
    <Portal>
      <Dialog visible onDismiss={() => close(false)} style={[styles.dialog, size]}>
        <ScrollView
          role="alertdialog"
          aria-labelledby={titleId}
          contentContainerStyle={styles.content}
        >
          <AppText id={titleId} variant="header" role="heading">
            {title}
          </AppText>
          <AppText color={cardColors.secondaryText} style={styles.message}>
            {message}
          </AppText>
          <ButtonRow>
            {confirmLabel && (
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => close(false)}
              />
            )}
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel ?? t('common.ok')}
              onPress={() => close(true)}
            />
          </ButtonRow>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radii.dialog,
  },
  content: { paddingHorizontal: 20, paddingBottom: 20, gap: spacing.sm },
  message: { marginBottom: spacing.md },
});
