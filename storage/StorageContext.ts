import type { Services } from '@/types/services';

import type { Enqueue } from './createQueue';
import type { Database } from './database/createDatabase';

export type StorageServices = Pick<
  Services,
  'openDatabase' | 'keyValueStore' | 'fileStore' | 'imageResizer' | 'generateId'
>;

export interface StorageContext extends StorageServices {
  database: Database;
  /**
   * Serialises the operations that change files together with their references. It is separate
   * from the database queue, so that resizing a photo does not delay an edit.
   */
  enqueueFileOperation: Enqueue;
}
