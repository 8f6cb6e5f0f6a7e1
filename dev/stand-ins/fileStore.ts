import { clear, createStore, delMany, entries, get, keys, set } from 'idb-keyval';

import type { RelativePath } from '@/types/report';
import type { FileStore } from '@/types/services';

import { createBlobUri, getBlob, readBlobAsBase64, revokeBlobUri } from './blobs';

const FREE_BYTES = 16_000_000_000;
const MISSING_FILE_URI = `blob:${location.origin}/missing-file`;

const store = createStore('helioproof-preview', 'files');

/** Keeps the document directory in IndexedDB. */
export async function openFileStore(): Promise<FileStore> {
  // `getUri` is synchronous, so every file needs its URI in advance.
  const storedFiles = await entries<RelativePath, File>(store);
  const urisByPath = new Map(storedFiles.map(([path, file]) => [path, createBlobUri(file)]));

  const getUri = (path: RelativePath) => urisByPath.get(path) ?? MISSING_FILE_URI;
  const listFiles = async (directory: RelativePath) =>
    [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  async function writeFile(path: RelativePath, content: Blob): Promise<void> {
    const name = path.slice(path.lastIndexOf('/') + 1);
    const file = new File([content], name, { type: content.type });
    await set(path, file, store);
    revokeBlobUri(getUri(path));
    urisByPath.set(path, createBlobUri(file));
  }

  async function deleteFiles(paths: RelativePath[]): Promise<void> {
    await delMany(paths, store);
    for (const path of paths) {
      revokeBlobUri(getUri(path));
      urisByPath.delete(path);
    }
  }

  return {
    getUri,
    getFileSize: async (path) => (await get<File>(path, store))?.size ?? null,
    getFreeBytes: async () => FREE_BYTES,
    listFiles,
    readBase64: async (path) => readBlobAsBase64(getBlob(getUri(path))),
    // HTML is the only text that the app writes, and a frame renders only a typed blob.
    writeText: (path, text) =>
      writeFile(path, new Blob([text], { type: 'text/html;charset=utf-8' })),
    async importFile(temporaryUri, path) {
      await writeFile(path, getBlob(temporaryUri));
      revokeBlobUri(temporaryUri);
    },
    deleteFile: (path) => deleteFiles([path]),
    deleteDirectory: async (directory) => deleteFiles(await listFiles(directory)),
    deleteTemporaryFile: async (temporaryUri) => revokeBlobUri(temporaryUri),
  };
}

export function listAllFiles(): Promise<RelativePath[]> {
  return keys<RelativePath>(store);
}

export function deleteAllFiles(): Promise<void> {
  return clear(store);
}
