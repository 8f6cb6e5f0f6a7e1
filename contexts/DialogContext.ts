import createContextHook from '@nkzw/create-context-hook';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

interface DialogOptions {
  title: string;
  message: string;
  /** Without it, the dialog only informs and has one button. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenDialog extends DialogOptions {
  close(isConfirmed: boolean): void;
}

export const [DialogProvider, useDialog] = createContextHook(() => {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);

  /** Resolves with whether the user confirmed. */
  const showDialog = useCallback((options: DialogOptions) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => {
      function close(isConfirmed: boolean) {
        setOpenDialog(null);
        resolve(isConfirmed);
      }
      setOpenDialog({ ...options, close });
    });
  }, []);

  function confirmDeletion(title: string, message: string) {
    return showDialog({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
  }

  return { openDialog, showDialog, confirmDeletion };
});
