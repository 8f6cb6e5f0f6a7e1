import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates';
import type { DatePickerProps } from '@/types/services';

/** Uses the imperative API, because the library's component reopens when a callback changes. */
export function AndroidDatePicker({ initialDate, onConfirm, onClear, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(initialDate),
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      neutralButton: onClear && { label: t('common.clear') },
      onValueChange: (_event, date) => onConfirm(toCalendarDate(date)),
      onNeutralButtonPress: onClear,
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
