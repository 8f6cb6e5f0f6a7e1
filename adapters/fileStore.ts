import { Directory, File, Paths } from 'expo-file-system';

import type { RelativePath } from '@/types/report';
import type { FileStore } from '@/types/services';

const DIRECTORIES_PER_TASK = 10;

export const fileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  listFiles,
  readBase64: async (path) => getFile(path).base64(),
  writeText: async (path, text) => prepareDestination(path).write(text),
  importFile: async (temporaryUri, path) =>
    new File(temporaryUri).move(prepareDestination(path), { overwrite: true }),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (directory) => deleteIfExists(new Directory(Paths.document, directory)),
  deleteTemporaryFile: async (temporaryUri) => deleteIfExists(new File(temporaryUri)),
};

function getFile(path: RelativePath): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: RelativePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Joins names instead of trimming URIs, which iOS may list under the alias `/private/var`. */
async function listFiles(directoryPath: RelativePath): Promise<RelativePath[]> {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  const paths: RelativePath[] = [];
  for (const [index, entry] of directory.list().entries()) {
    const path = `${directoryPath}/${entry.name}`;
    if (!(entry instanceof Directory)) {
      paths.push(path);
      continue;
    }
    // Listing is synchronous. Yielding keeps the screen responsive with thousands of reports.
    if ((index + 1) % DIRECTORIES_PER_TASK === 0)
      await new Promise((resolve) => setTimeout(resolve));
    paths.push(...(await listFiles(path)));
  }
  return paths;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
