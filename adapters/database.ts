import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/services';

export const DATABASE_NAME = 'helioproof.db';

export async function openDatabase(): Promise<SqlConnection> {
  // Android can invalidate the handle of a cached connection.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        await statement.executeAsync(parameters);
      } finally {
        // Finalizing a failed statement fails too. In `runAsync`, that error hides the original one.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
