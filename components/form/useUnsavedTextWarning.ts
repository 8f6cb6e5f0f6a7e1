import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/contexts/DialogContext';

/** Tells the user when a field unmounts with text that was refused for its length. */
export function useUnsavedTextWarning(hasUnsavedText: boolean, label: string, limit: number): void {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const showWarning = useRef<() => void>(undefined);

  useEffect(() => {
    showWarning.current = hasUnsavedText
      ? () =>
          void showDialog({
            title: t('limit.leftField.title'),
            message: t('limit.leftField.message', { label, limit }),
          })
      : undefined;
  });
  useEffect(() => () => showWarning.current?.(), []);
}
