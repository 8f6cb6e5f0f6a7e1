import { getStorageErrorCode, StorageError } from '@/storage/StorageError';
import type { SqlConnection } from '@/types/services';

import { createDatabase, type Database } from './createDatabase';
import { migrateDatabase } from './migrateDatabase';
import { TRIGGERS_SCRIPT } from './triggers';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;`;

export async function connectDatabase(
  openDatabase: () => Promise<SqlConnection>,
): Promise<Database> {
  let connection: SqlConnection | undefined;
  try {
    connection = await openDatabase();
    const database = createDatabase(connection);
    await database.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
    await database.executeScript(TRIGGERS_SCRIPT);
    // Last, because it writes the file header and a refused database must stay unchanged.
    await database.executeScript('PRAGMA journal_mode = WAL');
    return database;
  } catch (error) {
    await Promise.allSettled([connection?.close()]);
    if (getStorageErrorCode(error) === 'database_too_new') throw error;
    throw new StorageError('database_unreadable', `Opening the database failed: ${error}`, {
      cause: error,
    });
  }
}
