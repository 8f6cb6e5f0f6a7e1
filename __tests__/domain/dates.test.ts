/** @jest-environment ./__tests__/domain/support/TimeZoneEnvironment.js */
import { randomUUID } from 'node:crypto';

import {
  parseCalendarDate,
  suggestNextInspectionDate,
  toCalendarDate,
  toLocalTimestamp,
} from '@/domain/dates';
import { createReport } from '@/domain/editing/createReport';
import { getSteps } from '@/domain/workflow/steps';
import { buildLocalization, buildProfile } from '@/test/builders';

// Both instants are on 8 January locally, and on another day in UTC.
describe.each([
  { timeZone: 'Europe/Berlin', instant: '2027-01-07T23:30:00Z', time: '00:30', offset: '+01:00' },
  {
    timeZone: 'America/Los_Angeles',
    instant: '2027-01-09T07:30:00Z',
    time: '23:30',
    offset: '-08:00',
  },
])('at $time in $timeZone', ({ timeZone, instant, time, offset }) => {
  const createReportNow = () =>
    createReport({
      now: new Date(instant),
      language: 'en',
      instrument: buildProfile(),
      generateId: randomUUID,
    });

  beforeAll(() => setTimeZone(timeZone));

  it('runs in that time zone', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    expect(new Date(instant).toTimeString().slice(0, 5)).toBe(time);
  });

  it('gives a new report the local date', () => {
    expect(createReportNow().report.inspectionDate).toBe('2027-01-08');
  });

  it('does not take that date for an entry of the inspector', () => {
    expect(getSteps(createReportNow(), buildProfile())[0].status).toBe('not_started');
  });

  it('displays the stored date unshifted', () => {
    expect(buildLocalization().formatDate('2027-01-08')).toBe('8 Jan 2027');
  });

  it('stores the signing time with its UTC offset', () => {
    expect(toLocalTimestamp(new Date(instant))).toBe(`2027-01-08T${time}:00${offset}`);
  });

  it('displays a signing time from another time zone as it was signed', () => {
    const text = buildLocalization().formatDateTime('2027-01-08T14:32:00+09:00');
    expect(text).toBe('8 Jan 2027, 14:32');
  });

  it.each(['2027-01-08', '2027-03-14', '2027-03-28', '2027-10-31', '2027-11-07'])(
    'converts %s to a Date and back',
    (calendarDate) => {
      expect(toCalendarDate(parseCalendarDate(calendarDate))).toBe(calendarDate);
    },
  );

  it.each([
    ['2027-01-08', '2031-01-08'],
    ['2028-02-29', '2032-02-29'],
  ])('suggests the inspection after %s for %s', (inspectionDate, expectedDate) => {
    expect(suggestNextInspectionDate(inspectionDate)).toBe(expectedDate);
  });
});
