import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { solidColors } from '@/constants/theme';
import { parseCalendarDate, toCalendarDate } from '@/domain/dates';
import type { DatePickerProps } from '@/types/services';

import { DateSheet } from './DateSheet';

export function IosDatePicker({ initialDate, locale, onConfirm, ...sheetProps }: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <DateSheet {...sheetProps} onDone={() => onConfirm(selectedDate)}>
      <DateTimePicker
        style={styles.calendar}
        mode="date"
        display="inline"
        themeVariant="light"
        accentColor={solidColors.selected}
        locale={locale}
        value={parseCalendarDate(selectedDate)}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
      />
    </DateSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
