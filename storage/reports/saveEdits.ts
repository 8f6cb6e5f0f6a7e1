import { ORDERED_ROW_COLUMNS, REPORT_CONTENT_COLUMNS } from '@/storage/database/columns';
import type { Database } from '@/storage/database/createDatabase';
import { deleteRows, insertRows, updateRows } from '@/storage/database/rows';
import type { ReportEdit } from '@/types/edits';
import type { SqlExecutor } from '@/types/services';

type UpdateEdit = Extract<ReportEdit, { changes: object }>;

export function saveEdits(
  database: Database,
  reportId: string,
  edits: ReportEdit[],
): Promise<void> {
  async function writeEdits(executor: SqlExecutor): Promise<void> {
    for (const edit of edits) await writeEdit(executor, reportId, edit);
  }
  // A single statement is atomic without a transaction.
  return edits.length > 1 ? database.runTransaction(writeEdits) : writeEdits(database);
}

function writeEdit(executor: SqlExecutor, reportId: string, edit: ReportEdit): Promise<void> {
  switch (edit.kind) {
    case 'update_report':
      return updateRows(executor, 'reports', { id: reportId }, pickEditableChanges(edit));
    case 'insert':
      return insertRows(executor, edit.collection, [{ ...edit.row, reportId }]);
    case 'update':
      return updateRows(
        executor,
        edit.collection,
        { id: edit.id, reportId },
        pickEditableChanges(edit),
      );
    case 'delete':
      return deleteRows(executor, edit.collection, { id: edit.id, reportId });
  }
}

/** TypeScript accepts a whole row as `changes`, which must not move a row or set `status`. */
function pickEditableChanges(edit: UpdateEdit): object {
  return Object.fromEntries(
    Object.entries(edit.changes).filter(([column]) => isColumnEditable(edit, column)),
  );
}

function isColumnEditable(edit: UpdateEdit, column: string): boolean {
  if (edit.kind === 'update_report') return column in REPORT_CONTENT_COLUMNS;
  if (edit.collection === 'photos') return column === 'caption';
  return !(column in ORDERED_ROW_COLUMNS);
}
