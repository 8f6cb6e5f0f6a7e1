import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/services';

export const DATABASE_NAME = 'helioproof.db';

export async function openDatabase(): Promise<SqlConnection> {
  // Android can invalidate the handle of a cached connection.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
