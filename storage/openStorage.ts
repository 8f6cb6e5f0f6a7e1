import type { Storage } from '@/types/storage';

import { createQueue } from './createQueue';
import { connectDatabase } from './database/connectDatabase';
import { removeOrphanFiles } from './files/removeOrphanFiles';
import { createProfileRepository } from './profile/createProfileRepository';
import { createReportRepository } from './reports/createReportRepository';
import type { StorageContext, StorageServices } from './StorageContext';

/** Rejects with `database_unreadable`, `database_too_new` or `storage_full`. Can be retried. */
export async function openStorage(services: StorageServices): Promise<Storage> {
  const context: StorageContext = {
    ...services,
    database: await connectDatabase(services.openDatabase),
    enqueueFileOperation: createQueue(),
  };
  return {
    reports: createReportRepository(context),
    profile: createProfileRepository(context),
    removeOrphanFiles: () => removeOrphanFiles(context),
  };
}
