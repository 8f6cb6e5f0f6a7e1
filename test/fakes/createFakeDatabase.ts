import type { Database } from 'sql.js';

import type { SqlConnection, SqlExecutor, SqlValue } from '@/types/services';

import type { RunOperation } from './createOperationControl';
import { loadSqlJs } from './loadSqlJs';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE)/;
const GROWTH_PATTERN = /^\s*(INSERT|UPDATE|CREATE TABLE)/;
const FULL_MESSAGE = 'Error code 13: database or disk is full';

type RunSql = <Result>(sql: string, execute: (database: Database) => Result) => Promise<Result>;

/** Real SQLite in memory. Connections that are open at the same time share one handle. */
export function createFakeDatabase(runOperation: RunOperation) {
  const statementLog: string[] = [];
  const openConnections = new Set<SqlConnection>();
  let fileBytes: Uint8Array | undefined;
  let handle: Database | undefined;

  async function getHandle() {
    const { Database } = await loadSqlJs();
    return (handle ??= new Database(fileBytes));
  }

  /** Like the end of a process, this rolls back an open transaction and resets the pragmas. */
  function closeConnections() {
    if (handle) fileBytes = exportCommittedData(handle) ?? fileBytes;
    handle?.close();
    handle = undefined;
    openConnections.clear();
  }

  async function openDatabase() {
    const database = await getHandle();
    const connection: SqlConnection = {
      ...createExecutor((sql, execute) => {
        statementLog.push(sql);
        const storageFullMessage = GROWTH_PATTERN.test(sql) ? FULL_MESSAGE : undefined;
        const operation = { name: sql, isWrite: WRITE_PATTERN.test(sql), storageFullMessage };
        return runOperation(operation, () => {
          if (!openConnections.has(connection)) throw new Error('Access to closed resource');
          return execute(database);
        });
      }),
      async close() {
        if (openConnections.delete(connection) && openConnections.size === 0) closeConnections();
      },
    };
    return runOperation({ name: 'openDatabase' }, () => {
      openConnections.add(connection);
      return connection;
    });
  }

  return {
    openDatabase,
    closeConnections,
    controls: {
      /** The SQL text of every attempted statement. Set `length = 0` to clear it. */
      statementLog,
      /** Direct access that bypasses the logs and the faults. */
      sqlExecutor: createExecutor(async (_sql, execute) => execute(await getHandle())),
      countOpenConnections: () => openConnections.size,
      /** Closes all connections. */
      readDatabaseFile() {
        closeConnections();
        return Uint8Array.from(fileBytes ?? []);
      },
      /** Closes all connections. */
      writeDatabaseFile(bytes: Uint8Array) {
        closeConnections();
        fileBytes = bytes;
      },
    },
  };
}

/** Returns null for a corrupt file, which sql.js cannot export. */
function exportCommittedData(database: Database) {
  try {
    // The savepoint makes ROLLBACK valid outside a transaction too.
    database.run('SAVEPOINT closing; ROLLBACK');
    return database.export();
  } catch {
    return null;
  }
}

function createExecutor(runSql: RunSql): SqlExecutor {
  return {
    executeScript: (sql) => runSql(sql, (database) => void database.run(sql)),
    runStatement: (sql, parameters = []) =>
      runSql(sql, (database) => void database.run(sql, parameters)),
    queryRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      runSql(sql, (database) => {
        const [result] = database.exec(sql, parameters);
        return (result?.values ?? []).map(
          (values) => Object.fromEntries(result.columns.map((name, i) => [name, values[i]])) as Row,
        );
      }),
  };
}
