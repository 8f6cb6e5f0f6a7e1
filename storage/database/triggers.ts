import { CUSTOM_TEMPLATE_KEY } from '@/constants/checklist';
import { ROW_LIMITS } from '@/constants/limits';
import type { StorageErrorCode } from '@/storage/StorageError';

import { REPORT_CONTENT_COLUMNS } from './columns';

const CONTENT_TABLES = ['moduleSpecs', 'inverters', 'checklistItems', 'photos', 'strings'];

/** Every event that changes a report's content, with the SQL expression for that report's id. */
const CONTENT_EVENTS = [
  {
    name: 'reports_update',
    event: `UPDATE OF ${Object.keys(REPORT_CONTENT_COLUMNS).join(', ')} ON reports`,
    reportId: 'OLD.id',
  },
  ...CONTENT_TABLES.flatMap((table) => [
    { name: `${table}_insert`, event: `INSERT ON ${table}`, reportId: 'NEW.reportId' },
    { name: `${table}_update`, event: `UPDATE ON ${table}`, reportId: 'OLD.reportId' },
    { name: `${table}_delete`, event: `DELETE ON ${table}`, reportId: 'OLD.reportId' },
  ]),
];

function defineTrigger(name: string, event: string, statement: string): string {
  return `CREATE TEMP TRIGGER IF NOT EXISTS ${name} ${event} BEGIN ${statement}; END;`;
}

/** `toStorageError` reads `code` back from the error message. */
function defineGuard(code: StorageErrorCode, name: string, event: string, condition: string) {
  const statement = `SELECT RAISE(ABORT, '${code}: ${name}') WHERE ${condition}`;
  return defineTrigger(`${name}_${code}`, event, statement);
}

// A cascade runs after its report row is deleted, so a guard that joins `reports` lets it pass.
function buildExistsCondition(table: string, reportId: string, filter = 'TRUE'): string {
  return `EXISTS (SELECT 1 FROM reports JOIN ${table} ON reportId = reports.id
    WHERE reports.id = ${reportId} AND ${filter})`;
}

function defineRowLimit(table: string, limit: number, filter = 'TRUE'): string {
  const rowCount = `SELECT count(*) FROM ${table} WHERE reportId = NEW.reportId AND ${filter}`;
  const event = `AFTER INSERT ON ${table}`;
  return defineGuard('limit_exceeded', `${table}_insert`, event, `(${rowCount}) > ${limit}`);
}

function defineUsageGuard(name: string, event: string, stringFilter: string): string {
  const condition = buildExistsCondition('strings', 'OLD.reportId', stringFilter);
  return defineGuard('row_in_use', name, `AFTER ${event}`, condition);
}

/**
 * Triggers let a single statement check the rules and set `updatedAt`. They are temporary, that is
 * per connection: a changed limit needs no migration, and the lock does not block a migration.
 * Only the lock runs BEFORE the change, so that `report_locked` takes precedence.
 */
export const TRIGGERS_SCRIPT = [
  ...CONTENT_EVENTS.flatMap(({ name, event, reportId }) => [
    defineGuard(
      'report_locked',
      name,
      `BEFORE ${event}`,
      buildExistsCondition('signatures', reportId),
    ),
    defineTrigger(
      `${name}_timestamp`,
      `AFTER ${event}`,
      `UPDATE reports SET updatedAt = strftime('%Y-%m-%dT%H:%M:%fZ', 'now') WHERE id = ${reportId}`,
    ),
  ]),
  defineRowLimit('moduleSpecs', ROW_LIMITS.moduleSpecs),
  defineRowLimit('inverters', ROW_LIMITS.inverters),
  defineRowLimit('photos', ROW_LIMITS.photos),
  defineRowLimit('strings', ROW_LIMITS.strings),
  defineRowLimit(
    'checklistItems',
    ROW_LIMITS.customItems,
    `templateKey = '${CUSTOM_TEMPLATE_KEY}'`,
  ),
  defineUsageGuard('moduleSpecs_delete', 'DELETE ON moduleSpecs', 'moduleSpecId = OLD.id'),
  defineUsageGuard('inverters_delete', 'DELETE ON inverters', 'inverterId = OLD.id'),
  defineUsageGuard(
    'mpptCount_update',
    'UPDATE OF mpptCount ON inverters',
    'inverterId = OLD.id AND mppt > NEW.mpptCount',
  ),
].join('\n');
