import { StorageError } from '@/storage/StorageError';
import { toStorageError } from '@/storage/toStorageError';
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
    const storageError = toStorageError(error);
    if (['database_too_new', 'storage_full'].includes(storageError.code)) throw storageError;
    throw new StorageError('database_unreadable', `Opening the database failed: ${error}`, {
      cause: error,
    });
  }
}
