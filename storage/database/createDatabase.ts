import { createQueue } from '@/storage/createQueue';
import type { SqlExecutor } from '@/types/services';

export interface Database extends SqlExecutor {
  /** `operation` must use only the executor passed in: a call on the database would deadlock. */
  runTransaction<Result>(operation: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Serialises all access to `connection`, so that no statement joins an unrelated transaction. */
export function createDatabase(connection: SqlExecutor): Database {
  const enqueue = createQueue();
  let isRollbackPending = false;

  async function rollBackTransaction(): Promise<void> {
    isRollbackPending = true;
    try {
      await connection.executeScript('ROLLBACK');
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk.
      if (!String(error).includes('no transaction is active')) throw error;
    }
    isRollbackPending = false;
  }

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      // A write inside an abandoned transaction would succeed and never be committed.
      if (isRollbackPending) await rollBackTransaction();
      return operation();
    });
  }

  return {
    executeScript: (sql) => runExclusively(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) =>
      runExclusively(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => runExclusively(() => connection.queryRows(sql, parameters)),
    runTransaction: (operation) =>
      runExclusively(async () => {
        await connection.executeScript('BEGIN');
        try {
          const result = await operation(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          await Promise.allSettled([rollBackTransaction()]);
          throw error;
        }
      }),
  };
}
