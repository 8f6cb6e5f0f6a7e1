import { StorageError } from '@/storage/StorageError';
import type { FileStore } from '@/types/services';

/** Exceeds the largest final HTML (about 11 MB), and leaves the database room for more edits. */
const MIN_FREE_BYTES = 20_000_000;

/** Passes if the system does not report its free space. */
export async function assertFreeSpace(fileStore: FileStore): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes().catch(() => null);
  if (freeBytes !== null && freeBytes < MIN_FREE_BYTES) {
    throw new StorageError(
      'storage_full',
      `${freeBytes} bytes are free, ${MIN_FREE_BYTES} needed.`,
    );
  }
}
