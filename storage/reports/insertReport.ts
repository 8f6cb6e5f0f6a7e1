import { insertRows, updateRows } from '@/storage/database/rows';
import type { ReportDetails } from '@/types/report';
import type { SqlExecutor } from '@/types/services';

export async function insertReport(executor: SqlExecutor, details: ReportDetails): Promise<void> {
  const { id, updatedAt } = details.report;
  await insertRows(executor, 'reports', [details.report]);
  await insertRows(executor, 'moduleSpecs', details.moduleSpecs);
  await insertRows(executor, 'inverters', details.inverters);
  await insertRows(executor, 'checklistItems', details.checklistItems);
  await insertRows(executor, 'strings', details.strings);
  // The triggers count each inserted row as an edit.
  await updateRows(executor, 'reports', { id }, { updatedAt });
}
