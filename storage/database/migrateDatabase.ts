import { StorageError } from '@/storage/StorageError';

import type { Database } from './createDatabase';
import { SCHEMA_VERSION_1 } from './schemaVersion1';

/** The script at index n migrates from version n to n + 1. A released script never changes. */
const MIGRATIONS = [SCHEMA_VERSION_1];

/** Runs all pending migrations in one transaction, so that a failure leaves the old version. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.runTransaction(async (executor) => {
    const [row] = await executor.queryRows<{ user_version: number }>('PRAGMA user_version');
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion === MIGRATIONS.length) return;
    if (storedVersion > MIGRATIONS.length) {
      throw new StorageError(
        'database_too_new',
        `user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}.`,
      );
    }
    for (const script of MIGRATIONS.slice(storedVersion)) await executor.executeScript(script);
    await executor.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
