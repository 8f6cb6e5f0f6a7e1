import { addDays } from 'date-fns/addDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { cardColors, fonts, radii, solidColors, spacing, typography } from '@/constants/theme';
import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/types/report';

/** Always six weeks, so that the sheet keeps its height from month to month. */
const DAY_COUNT = 42;

interface MonthGridProps {
  month: Date;
  locale: string;
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}

export function MonthGrid({ month, locale, selectedDate, onSelect }: MonthGridProps) {
  const firstDay = startOfISOWeek(startOfMonth(month));
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(firstDay, index));

  return (
    <View style={styles.grid}>
      {days.slice(0, 7).map((day) => (
        <Text key={day.getDay()} style={[styles.column, styles.weekday]}>
          {day.toLocaleDateString(locale, { weekday: 'short' })}
        </Text>
      ))}
      {days.map((day) => {
        const date = toCalendarDate(day);
        const isSelected = date === selectedDate;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-label={day.toLocaleDateString(locale, { dateStyle: 'long' })}
            aria-checked={isSelected}
            style={[styles.column, styles.cell]}
            onPress={() => onSelect(date)}
          >
            <Text
              style={[
                styles.day,
                !isSameMonth(day, month) && styles.otherMonth,
                isToday(day) && styles.today,
                isSelected && styles.selected,
              ]}
            >
              {day.getDate()}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: `${100 / 7}%` },
  weekday: {
    ...typography.label,
    marginBottom: spacing.xs,
    textAlign: 'center',
    color: cardColors.secondaryText,
  },
  cell: { height: 44, alignItems: 'center', justifyContent: 'center' },
  day: {
    ...typography.body,
    fontFamily: fonts.medium,
    width: 40,
    lineHeight: 40,
    borderRadius: radii.round,
    textAlign: 'center',
    color: cardColors.text,
  },
  otherMonth: { fontFamily: fonts.regular, color: cardColors.fieldBorder },
  today: { fontFamily: fonts.bold, backgroundColor: cardColors.divider },
  selected: { backgroundColor: solidColors.selected, color: cardColors.background },
});
