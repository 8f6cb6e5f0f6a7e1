import { addMonths } from 'date-fns/addMonths';
import type { LucideIcon } from 'lucide-react-native';
import ChevronsLeftIcon from 'lucide-react-native/icons/chevrons-left';
import ChevronsRightIcon from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { DateSheet } from '@/adapters/DateSheet';
import { ChevronLeftIcon, ChevronRightIcon } from '@/constants/icons';
import { cardColors, typography } from '@/constants/theme';
import { parseCalendarDate } from '@/domain/dates';
import type { DatePickerProps } from '@/types/services';

import { ControlButton } from './ControlButton';
import { MonthGrid } from './MonthGrid';

export function DatePicker({ initialDate, locale, onConfirm, ...sheetProps }: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [month, setMonth] = useState(() => parseCalendarDate(initialDate));

  const renderStepButton = (Icon: LucideIcon, label: string, monthCount: number) => (
    <ControlButton
      Icon={Icon}
      label={label}
      onPress={() => setMonth(addMonths(month, monthCount))}
    />
  );

  return (
    <DateSheet {...sheetProps} onDone={() => onConfirm(selectedDate)}>
      <View style={styles.header}>
        {renderStepButton(ChevronsLeftIcon, 'Previous year', -12)}
        {renderStepButton(ChevronLeftIcon, 'Previous month', -1)}
        <Text style={styles.month}>
          {month.toLocaleDateString(locale, { month: 'short', year: 'numeric' })}
        </Text>
        {renderStepButton(ChevronRightIcon, 'Next month', 1)}
        {renderStepButton(ChevronsRightIcon, 'Next year', 12)}
      </View>
      <MonthGrid
        month={month}
        locale={locale}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
    </DateSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { ...typography.title, flex: 1, textAlign: 'center', color: cardColors.text },
});
