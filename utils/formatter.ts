import { exceedsTolerance } from '@/domain/checks/tolerance';
import type { Language } from '@/types/profile';
import type { CalendarDate, LocalTimestamp } from '@/types/report';
import type { DeviceLocale } from '@/types/services';

const MAX_DEVIATION_DECIMALS = 10;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDThh:mm:ss'.length;

const DATE_OPTIONS: Record<Language, Intl.DateTimeFormatOptions> = {
  en: { day: 'numeric', month: 'short', year: 'numeric' },
  de: { day: '2-digit', month: '2-digit', year: 'numeric' },
};

interface Deviation {
  deviationPct: number;
  tolerancePct: number;
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Numbers have no thousands separator, because `1.050` reads differently by region. */
export function createFormatter(language: Language, deviceLocale: DeviceLocale) {
  const { regionCode, decimalSeparator } = deviceLocale;
  const locale = regionCode ? `${language}-${regionCode}` : language;
  // Stored dates and times are wall-clock values. Formatting them as UTC keeps them unshifted.
  const dateFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS[language],
    timeZone: 'UTC',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });

  function localizeDigits(digits: string): string {
    return digits.replace('.', decimalSeparator).replace('-', '−');
  }

  /** Without rounding, as readings are printed. */
  function formatNumber(value: number): string {
    return localizeDigits(String(value));
  }

  function formatFixed(value: number, decimalCount: number): string {
    return localizeDigits(value.toFixed(decimalCount));
  }

  /** Unsigned. A flagged deviation gets decimals until it differs from the tolerance. */
  function formatDeviationMagnitude({ deviationPct, tolerancePct }: Deviation): string {
    const magnitude = Math.abs(deviationPct);
    let decimalCount = 1;
    while (
      exceedsTolerance(deviationPct, tolerancePct) &&
      Number(magnitude.toFixed(decimalCount)) <= tolerancePct &&
      decimalCount < MAX_DEVIATION_DECIMALS
    ) {
      decimalCount += 1;
    }
    return formatFixed(magnitude, decimalCount);
  }

  /** Signed, without the percent sign. */
  function formatDeviation(deviation: Deviation): string {
    const magnitude = formatDeviationMagnitude(deviation);
    if (magnitude === formatFixed(0, 1)) return magnitude;
    return `${deviation.deviationPct < 0 ? '−' : '+'}${magnitude}`;
  }

  function formatDateTime(timestamp: LocalTimestamp): string {
    const wallClock = new Date(`${timestamp.slice(0, WALL_CLOCK_LENGTH)}Z`);
    return `${dateFormat.format(wallClock)}, ${timeFormat.format(wallClock)}`;
  }

  return {
    locale,
    formatNumber,
    formatFixed,
    formatDeviation,
    formatDeviationMagnitude,
    formatDateTime,
    formatExpectedVoc: (expectedVocV: number) => formatFixed(expectedVocV, 1),
    formatExpectedIsc: (expectedIscA: number) => formatFixed(expectedIscA, 2),
    formatReading: (value: number, isOverRange = false) =>
      `${isOverRange ? '>' : ''}${formatNumber(value)}`,
    formatDate: (date: CalendarDate) => dateFormat.format(new Date(`${date}T00:00:00Z`)),
  };
}

/** `UTC+1`, `UTC−3:30` or `UTC`. */
export function formatUtcOffset(timestamp: LocalTimestamp): string {
  const match = /([+-])(\d\d):(\d\d)$/.exec(timestamp);
  if (!match) return 'UTC';
  const [, sign, hours, minutes] = match;
  return `UTC${sign === '-' ? '−' : '+'}${Number(hours)}${minutes === '00' ? '' : `:${minutes}`}`;
}
