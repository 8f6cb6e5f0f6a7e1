import { memo, useContext, useState } from 'react';

import { CalendarIcon } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useServices } from '@/contexts/ServicesContext';
import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/types/report';

import { FieldFrame } from './FieldFrame';
import { ReadOnlyContext } from './FormContext';
import { PickerButton } from './PickerButton';
import { ReadOnlyField } from './ReadOnlyField';
import type { FieldName } from './TextField';

interface DateFieldProps<Name extends FieldName> {
  name: Name;
  value: CalendarDate | null;
  onChange(name: NoInfer<Name>, value: CalendarDate): void;
  /** Absent for a required date. */
  onClear?(name: NoInfer<Name>, value: null): void;
}

function DateFieldComponent<Name extends FieldName>({
  name,
  value,
  onChange,
  onClear,
}: DateFieldProps<Name>) {
  const { t, formatDate, locale } = useLocalization();
  const { DatePicker } = useServices();
  const isReadOnly = useContext(ReadOnlyContext);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t(`field.${name as FieldName}`);
  const text = value ? formatDate(value) : '';

  if (isReadOnly) return <ReadOnlyField name={name} label={label} text={text} />;

  function confirmDate(date: CalendarDate) {
    setIsPickerOpen(false);
    onChange(name, date);
  }

  function clearDate() {
    setIsPickerOpen(false);
    onClear?.(name, null);
  }

  return (
    <FieldFrame name={name} label={label}>
      <PickerButton
        label={label}
        text={text || t('common.choose')}
        isPlaceholder={!value}
        icon={CalendarIcon}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? toCalendarDate(new Date())}
          locale={locale}
          onConfirm={confirmDate}
          onClear={onClear && value ? clearDate : undefined}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export const DateField = memo(DateFieldComponent) as typeof DateFieldComponent;
