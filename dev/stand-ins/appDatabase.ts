import { openDatabase } from '@/adapters/database';
import { getSwitches } from '@/dev/control/switches';
import { tabLock } from '@/dev/control/tabLock';
import type { SqlConnection } from '@/types/services';

let connection: SqlConnection | undefined;
let isSuspended = false;
/** The storage layer makes one call at a time. */
let latestCall: Promise<unknown> | undefined;

/** The phone's adapter, with the switches applied. */
export function openAppDatabase(): Promise<SqlConnection> {
  return runUnlessSuspended(async () => {
    if (getSwitches().isDatabaseUnreadable) throw new Error('unable to open database file');
    connection = await openDatabase();
    const { executeScript, runStatement, queryRows } = connection;
    return {
      executeScript: (sql) => runUnlessSuspended(() => executeScript(sql)),
      async runStatement(sql, parameters) {
        // Deleting a report is how a user frees space.
        if (getSwitches().isStorageFull && !sql.startsWith('DELETE')) {
          throw new Error('database or disk is full');
        }
        await runUnlessSuspended(() => runStatement(sql, parameters));
      },
      queryRows: (sql, parameters) => runUnlessSuspended(() => queryRows(sql, parameters)),
      close: () => runUnlessSuspended(closeConnection),
    };
  });
}

/**
 * Closes the app's connection until the next page load. SQLite has no file locks in a browser, so
 * a second connection beside it could corrupt the file.
 */
export async function suspendAppDatabase(): Promise<void> {
  isSuspended = true;
  await tabLock;
  await Promise.allSettled([latestCall]);
  await closeConnection();
}

async function closeConnection(): Promise<void> {
  await connection?.close();
  connection = undefined;
}

function runUnlessSuspended<Result>(operation: () => Promise<Result>): Promise<Result> {
  if (isSuspended) return new Promise(() => {});
  const call = operation();
  latestCall = call;
  return call;
}
