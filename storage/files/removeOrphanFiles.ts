import { getThumbnailPath, PROFILE_DIRECTORY, REPORTS_DIRECTORY } from '@/domain/filePaths';
import { hasArchivedProfile, readProfile } from '@/storage/profile/storedProfile';
import type { StorageContext } from '@/storage/StorageContext';
import { StorageError } from '@/storage/StorageError';
import { toStorageError } from '@/storage/toStorageError';
import type { RelativePath } from '@/types/report';
import type { SqlExecutor } from '@/types/services';

import { discardFiles } from './fileOperations';

/**
 * Lists the files first and then reads the references in the file queue, so that a listed file
 * that was still being added has its reference by then.
 */
export async function removeOrphanFiles(context: StorageContext): Promise<void> {
  const { database, fileStore, keyValueStore } = context;
  const [reportPaths, logoPaths] = await Promise.all([
    fileStore.listFiles(REPORTS_DIRECTORY),
    fileStore.listFiles(PROFILE_DIRECTORY),
  ]).catch((error: unknown) => {
    throw toStorageError(error);
  });

  await context.enqueueFileOperation(async () => {
    const referencedPaths = await selectReferencedPaths(database);
    const { logoUri } = await readProfile(keyValueStore);
    // An archived profile cannot be parsed, so it may refer to any of the logos.
    const keepsAllLogos = await hasArchivedProfile(keyValueStore);
    const orphanPaths = [
      ...reportPaths.filter((path) => !referencedPaths.has(path)),
      ...logoPaths.filter((path) => !keepsAllLogos && path !== logoUri),
    ];
    if (orphanPaths.length === 0) return;
    await assertDatabaseIntact(database);
    await discardFiles(fileStore, orphanPaths);
  });
}

async function selectReferencedPaths(executor: SqlExecutor): Promise<Set<RelativePath>> {
  const photos = await executor.queryRows<{ fileUri: RelativePath }>('SELECT fileUri FROM photos');
  const reports = await executor.queryRows<{ htmlUri: RelativePath; pdfUri: RelativePath }>(
    'SELECT htmlUri, pdfUri FROM reports WHERE pdfUri IS NOT NULL',
  );
  return new Set([
    ...photos.flatMap(({ fileUri }) => [fileUri, getThumbnailPath(fileUri)]),
    ...reports.flatMap(({ htmlUri, pdfUri }) => [htmlUri, pdfUri]),
  ]);
}

/** A query on a corrupt table can omit rows without an error. Their files must not be deleted. */
async function assertDatabaseIntact(executor: SqlExecutor): Promise<void> {
  const [row] = await executor.queryRows<{ quick_check: string }>('PRAGMA quick_check');
  if (row?.quick_check !== 'ok') {
    throw new StorageError('database_unreadable', `quick_check reports: ${row?.quick_check}`);
  }
}
