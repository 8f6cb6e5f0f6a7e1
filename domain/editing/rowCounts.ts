import type { ROW_LIMITS } from '@/constants/limits';
import { isCustomItem } from '@/domain/workflow/checklist';
import type { ReportDetails } from '@/types/report';

export type RowLimitName = keyof typeof ROW_LIMITS;

export function countRows(details: ReportDetails, limitName: RowLimitName): number {
  return limitName === 'customItems'
    ? details.checklistItems.filter(isCustomItem).length
    : details[limitName].length;
}
