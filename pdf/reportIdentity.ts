import { transliterate } from '@/domain/transliterate';
import type { Report } from '@/types/report';
import type { Localization } from '@/utils/localization';

/** Keeps the file name far below the 255 bytes that file systems allow. */
const MAX_CITY_LENGTH = 60;

/** The first eight digits of the id, such as `7F3A-21C9`. */
export function getReportReference({ id }: Report): string {
  const digits = id.replace(/-/g, '').toUpperCase();
  return `${digits.slice(0, 4)}-${digits.slice(4, 8)}`;
}

export function getReportTitle({ inspectionType }: Report, { t }: Localization): string {
  return t(`pdf:title.${inspectionType}`);
}

export function getPdfFileName({ siteCity, inspectionDate }: Report): string {
  const city = transliterate(siteCity)
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_CITY_LENGTH)
    .replace(/^-|-$/g, '');
  return `Report_${city || 'Site'}_${inspectionDate}.pdf`;
}

export function isDraft({ status }: Report): boolean {
  return status === 'draft';
}
