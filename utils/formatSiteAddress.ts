import type { Report } from '@/types/report';

import { joinParts } from './text';

export function formatSiteAddress({ siteStreet, sitePostcode, siteCity }: Report): string {
  return joinParts([siteStreet, joinParts([sitePostcode, siteCity], ' ')], ', ');
}
