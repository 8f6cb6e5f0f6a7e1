import { addYears } from 'date-fns/addYears';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, LocalTimestamp } from '@/types/report';

const INSPECTION_INTERVAL_YEARS = 4;

export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns local noon, which no daylight saving change moves to another day. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(`${calendarDate}T12:00:00`);
}

export function toLocalTimestamp(date: Date): LocalTimestamp {
  return formatISO(date);
}

export function suggestNextInspectionDate(inspectionDate: CalendarDate): CalendarDate {
  return toCalendarDate(addYears(parseCalendarDate(inspectionDate), INSPECTION_INTERVAL_YEARS));
}
