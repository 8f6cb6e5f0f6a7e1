import { useTranslation } from 'react-i18next';

import type strings from '@/constants/locales/en.json';
import { useDialog } from '@/contexts/DialogContext';
import { getStorageErrorCode } from '@/storage/StorageError';

type ActionName = keyof typeof strings.error.action;

/** Returns a function that says which action failed and what to do about it. */
export function useErrorDialog() {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  return (actionName: ActionName, error: unknown) => {
    const isStorageFull = getStorageErrorCode(error) === 'storage_full';
    void showDialog({
      title: t(`error.action.${actionName}`),
      message: t(isStorageFull ? 'error.storageFull' : 'error.tryAgain'),
    });
  };
}
