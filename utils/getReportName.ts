import type { TFunction } from 'i18next';

import type { ReportSummary } from '@/types/report';

export function getReportName({ customerName }: ReportSummary, t: TFunction): string {
  return customerName.trim() || t('reports.untitled');
}
