import { randomUUID } from 'expo-crypto';

import { openDatabase } from '@/adapters/database';
import { keyValueStore } from '@/adapters/keyValueStore';
import { suspendAppDatabase } from '@/dev/stand-ins/appDatabase';
import { openFileStore } from '@/dev/stand-ins/fileStore';
import { imageResizer } from '@/dev/stand-ins/imageResizer';
import { openStorage } from '@/storage/openStorage';
import type { Storage } from '@/types/storage';

/** SQLite nests savepoints, but not transactions. */
const SAVEPOINT_SCRIPTS: Record<string, string> = {
  BEGIN: 'SAVEPOINT operation',
  COMMIT: 'RELEASE operation',
};

/**
 * Runs `operation` on the app's storage layer, without the switches. It runs in one transaction,
 * because a commit takes over 100 ms in a private browser context such as Playwright's.
 */
export async function runWithStorage(operation: (storage: Storage) => Promise<void>) {
  await suspendAppDatabase();
  const connection = await openDatabase();
  const storage = await openStorage({
    openDatabase: async () => ({
      ...connection,
      executeScript: (sql) => connection.executeScript(SAVEPOINT_SCRIPTS[sql] ?? sql),
    }),
    keyValueStore,
    fileStore: await openFileStore(),
    imageResizer,
    generateId: randomUUID,
  });
  try {
    await connection.executeScript('PRAGMA cache_spill = OFF; BEGIN');
    await operation(storage);
    await connection.executeScript('COMMIT');
  } finally {
    await connection.close();
  }
}
