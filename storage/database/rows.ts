import type { SqlExecutor, SqlValue } from '@/types/services';

import { TABLE_COLUMNS, type RowByTable, type TableName } from './columns';
import { decodeValue, encodeValue, type ColumnType } from './columnValues';

/** The columns that identify the rows to read or change. */
type RowKey = { id: string; reportId?: string } | { id?: string; reportId: string };

export async function selectRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  key: RowKey,
): Promise<RowByTable[Table][]> {
  const filter = buildAssignments(table, key);
  const order = 'sortIndex' in TABLE_COLUMNS[table] ? 'sortIndex, rowid' : 'rowid';
  const rows = await executor.queryRows<Record<string, unknown>>(
    `SELECT * FROM ${table} WHERE ${filter.terms.join(' AND ')} ORDER BY ${order}`,
    filter.parameters,
  );
  const columns = listColumns(table);
  for (const row of rows) {
    for (const [column, type] of columns) row[column] = decodeValue(type, row[column]);
  }
  return rows as unknown as RowByTable[Table][];
}

/** One statement for all rows. The row limits keep it below SQLite's 32,766 parameters. */
export async function insertRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  rows: RowByTable[Table][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = listColumns(table);
  const columnNames = columns.map(([column]) => `"${column}"`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  await executor.runStatement(
    `INSERT INTO ${table} (${columnNames}) VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flatMap((row) =>
      columns.map(([column, type]) => encodeValue(column, type, Reflect.get(row, column))),
    ),
  );
}

export async function updateRows<Table extends TableName>(
  executor: SqlExecutor,
  table: Table,
  key: RowKey,
  changes: Partial<RowByTable[Table]>,
): Promise<void> {
  const update = buildAssignments(table, changes);
  if (update.terms.length === 0) return;
  const filter = buildAssignments(table, key);
  await executor.runStatement(
    `UPDATE ${table} SET ${update.terms.join(', ')} WHERE ${filter.terms.join(' AND ')}`,
    [...update.parameters, ...filter.parameters],
  );
}

export async function deleteRows(
  executor: SqlExecutor,
  table: TableName,
  key: RowKey,
): Promise<void> {
  const filter = buildAssignments(table, key);
  await executor.runStatement(
    `DELETE FROM ${table} WHERE ${filter.terms.join(' AND ')}`,
    filter.parameters,
  );
}

function listColumns(table: TableName): [string, ColumnType][] {
  return Object.entries<ColumnType>(TABLE_COLUMNS[table]);
}

/** A `"column" = ?` term and its parameter for each column of `table` that `values` defines. */
function buildAssignments(table: TableName, values: object) {
  const terms: string[] = [];
  const parameters: SqlValue[] = [];
  for (const [column, type] of listColumns(table)) {
    const value: unknown = Reflect.get(values, column);
    if (value === undefined) continue;
    terms.push(`"${column}" = ?`);
    parameters.push(encodeValue(column, type, value));
  }
  return { terms, parameters };
}
