import type { FileStore } from '@/types/services';

import type { FakeFileSystem } from './createFakeFileSystem';
import type { RunOperation } from './createOperationControl';

export const NO_SPACE_MESSAGE = 'write failed: ENOSPC (No space left on device)';

export function createFakeFileStore(
  { storedFiles, temporaryFiles, getUri, readUri }: FakeFileSystem,
  runOperation: RunOperation,
  getFreeBytes: () => number | null,
): FileStore {
  const listFiles = (directory: string) =>
    [...storedFiles.keys()].filter((path) => path.startsWith(`${directory}/`));
  const runWrite = (name: string, execute: () => unknown) =>
    runOperation({ name, isWrite: true, storageFullMessage: NO_SPACE_MESSAGE }, () => {
      execute();
    });
  const runDeletion = (name: string, execute: () => unknown) =>
    runOperation({ name, isWrite: true }, () => {
      execute();
    });

  return {
    getUri,
    getFileSize: (path) =>
      runOperation({ name: 'getFileSize' }, () => {
        const content = storedFiles.get(path);
        return content === undefined ? null : Buffer.byteLength(content);
      }),
    getFreeBytes: () => runOperation({ name: 'getFreeBytes' }, getFreeBytes),
    listFiles: (directory) => runOperation({ name: 'listFiles' }, () => listFiles(directory)),
    readBase64: (path) =>
      runOperation({ name: 'readBase64' }, () =>
        Buffer.from(readUri(getUri(path))).toString('base64'),
      ),
    writeText: (path, text) => runWrite('writeText', () => storedFiles.set(path, text)),
    importFile: (temporaryUri, path) =>
      runWrite('importFile', () => {
        storedFiles.set(path, readUri(temporaryUri));
        temporaryFiles.delete(temporaryUri);
      }),
    deleteFile: (path) => runDeletion('deleteFile', () => storedFiles.delete(path)),
    deleteDirectory: (directory) =>
      runDeletion('deleteDirectory', () => {
        for (const path of listFiles(directory)) storedFiles.delete(path);
      }),
    deleteTemporaryFile: (temporaryUri) =>
      runDeletion('deleteTemporaryFile', () => temporaryFiles.delete(temporaryUri)),
  };
}
