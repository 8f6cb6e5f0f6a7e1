import { createText, type Content } from '@/pdf/layout/content';
import type { TextStyleName } from '@/pdf/layout/textStyles';
import type { NumberedItem } from '@/pdf/reportContext';
import type { CalendarDate } from '@/types/report';
import type { Localization } from '@/utils/localization';

/** Prints "not recorded" for a missing or blank value. */
export function createValue(
  value: string | number | null,
  { t, formatNumber }: Localization,
  styleName: TextStyleName = 'body',
): Content {
  const text = typeof value === 'number' ? formatNumber(value) : value;
  return text?.trim()
    ? createText(text, styleName)
    : createText(t('common.notRecorded'), 'missing');
}

export function formatOptionalDate(date: CalendarDate | null, { formatDate }: Localization) {
  return date && formatDate(date);
}

/** `6`, `6, 7` or `6–9`; empty without photos. */
export function formatPhotoNumbers({ photos }: NumberedItem): string {
  const numbers = photos.map(({ number }) => number);
  return numbers.length > 2 ? `${numbers[0]}–${numbers.at(-1)}` : numbers.join(', ');
}
