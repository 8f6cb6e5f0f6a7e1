import { createText, type Content } from '@/pdf/layout/content';
import type { TextStyleName } from '@/pdf/layout/textStyles';
import type { NumberedItem } from '@/pdf/reportContext';
import type { CalendarDate, Instrument } from '@/types/report';
import type { Localization } from '@/utils/localization';
import { joinParts } from '@/utils/text';

const NARROW_CELL_PX = 70;

/** Prints "not recorded" for a missing or blank value. */
export function createValue(
  value: string | number | null,
  { t, formatNumber }: Localization,
  styleName: TextStyleName = 'body',
): Content {
  const text = typeof value === 'number' ? formatNumber(value) : value;
  if (text?.trim()) return createText(text, styleName);
  return (widthPx) =>
    createText(
      t('common.notRecorded'),
      widthPx < NARROW_CELL_PX ? 'missingSmall' : 'missing',
    )(widthPx);
}

export function formatOptionalDate(date: CalendarDate | null, { formatDate }: Localization) {
  return date && formatDate(date);
}

export function getInstrumentName({ instrumentMake, instrumentModel }: Instrument): string {
  return joinParts([instrumentMake, instrumentModel], ' ');
}

/** `6`, `6, 7` or `6–9`; empty without photos. */
export function formatPhotoNumbers({ photos }: NumberedItem): string {
  const numbers = photos.map(({ number }) => number);
  return numbers.length > 2 ? `${numbers[0]}–${numbers.at(-1)}` : numbers.join(', ');
}
