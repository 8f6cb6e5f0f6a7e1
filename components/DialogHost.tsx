import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { cardColors, radii, spacing } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

/** Shows the dialog that `showDialog` opened. */
export function DialogHost() {
  const { t } = useTranslation();
  const { openDialog } = useDialog();
  if (!openDialog) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive, close } = openDialog;
  return (
    <Portal>
      <Dialog visible onDismiss={() => close(false)} style={styles.dialog}>
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <AppText variant="header" role="heading">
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
    width: '88%',
    maxWidth: 420,
    maxHeight: '85%',
    marginHorizontal: 0,
    borderRadius: radii.dialog,
  },
  content: { paddingHorizontal: 20, paddingBottom: 20, gap: spacing.sm },
  message: { marginBottom: spacing.md },
});
