import type { ReportEdit } from '@/types/edits';
import type { OrderedRow, ReportDetails } from '@/types/report';

/** Returns the edited report. Untouched rows keep their identity, so their components skip rendering. */
export function applyEdits(details: ReportDetails, edits: ReportEdit[]): ReportDetails {
  return edits.reduce(applyEdit, details);
}

function applyEdit(details: ReportDetails, edit: ReportEdit): ReportDetails {
  if (edit.kind === 'update_report') {
    return { ...details, report: { ...details.report, ...edit.changes } };
  }
  return { ...details, [edit.collection]: applyRowEdit(details[edit.collection], edit) };
}

function applyRowEdit(
  rows: OrderedRow[],
  edit: Exclude<ReportEdit, { kind: 'update_report' }>,
): OrderedRow[] {
  switch (edit.kind) {
    case 'insert':
      return [...rows, edit.row];
    case 'update':
      return rows.map((row) => (row.id === edit.id ? { ...row, ...edit.changes } : row));
    case 'delete':
      return rows.filter((row) => row.id !== edit.id);
  }
}
