import type { StorageServices } from '@/storage/StorageContext';
import { StorageError } from '@/storage/StorageError';
import type { RelativePath } from '@/types/report';
import type { FileStore, ImageSize, ResizeOptions } from '@/types/services';

import { assertFreeSpace } from './freeSpace';

/** `operation` writes `paths` and then stores the reference. If it fails, `paths` are deleted. */
export async function addFiles<Result>(
  fileStore: FileStore,
  paths: RelativePath[],
  operation: () => Promise<Result>,
): Promise<Result> {
  await assertFreeSpace(fileStore);
  try {
    return await operation();
  } catch (error) {
    await discardFiles(fileStore, paths);
    // iOS translates its file errors, so the message alone does not identify a full disk.
    if (!(error instanceof StorageError)) await assertFreeSpace(fileStore);
    throw error;
  }
}

export async function importImage(
  { fileStore, imageResizer }: StorageServices,
  sourceUri: string,
  path: RelativePath,
  options: ResizeOptions,
): Promise<ImageSize> {
  const { uri, widthPx, heightPx } = await imageResizer.resizeToFile(sourceUri, options);
  try {
    await fileStore.importFile(uri, path);
  } catch (error) {
    await discardTemporaryFile(fileStore, uri);
    throw error;
  }
  return { widthPx, heightPx };
}

// The discard functions never reject. Nothing refers to these files: the next start-up deletes a
// remaining stored file, and the system deletes a remaining temporary one.

export async function discardFiles(fileStore: FileStore, paths: RelativePath[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deleteFile(path)));
}

export async function discardDirectories(
  fileStore: FileStore,
  directories: RelativePath[],
): Promise<void> {
  await Promise.allSettled(directories.map((directory) => fileStore.deleteDirectory(directory)));
}

export async function discardTemporaryFile(fileStore: FileStore, uri: string): Promise<void> {
  await Promise.allSettled([fileStore.deleteTemporaryFile(uri)]);
}
