import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Sheet } from '@/components/Sheet';
import type { DatePickerProps } from '@/types/services';

interface DateSheetProps extends Pick<DatePickerProps, 'title' | 'onClear' | 'onDismiss'> {
  onDone(): void;
  children: ReactNode;
}

/** An inline calendar reports only changes, so accepting its initial date needs a button. */
export function DateSheet({ title, onDone, onClear, onDismiss, children }: DateSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      {onClear && <Button label={t('common.clear')} variant="secondary" onPress={onClear} />}
      <Button label={t('common.done')} variant="primary" onPress={onDone} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onDismiss={onDismiss} footer={footer}>
      {children}
    </Sheet>
  );
}
