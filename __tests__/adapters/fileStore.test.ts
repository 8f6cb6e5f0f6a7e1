import { File, Paths } from 'expo-file-system';

import { fileStore } from '@/adapters/fileStore';

const PATH = 'reports/a/final/report.html';

afterEach(() => fileStore.deleteDirectory('reports'));

function createTemporaryFile(text) {
  const file = new File(Paths.cache, 'temporary.txt');
  file.write(text);
  return file.uri;
}

test('resolves a path inside the document directory', () => {
  expect(fileStore.getUri(PATH)).toBe(`${Paths.document.uri}${PATH}`);
});

test('creates the parent directories of a written file', async () => {
  await fileStore.writeText(PATH, 'ABC');
  expect(await fileStore.readBase64(PATH)).toBe('QUJD');
});

test('reports the size of a file', async () => {
  await fileStore.writeText(PATH, 'ABC');
  expect(await fileStore.getFileSize(PATH)).toBe(3);
});

test('reports null as the size of a missing file', async () => {
  expect(await fileStore.getFileSize(PATH)).toBeNull();
});

test('replaces an existing file on import', async () => {
  await fileStore.writeText(PATH, 'old');
  await fileStore.importFile(createTemporaryFile('ABC'), PATH);
  expect(await fileStore.readBase64(PATH)).toBe('QUJD');
});

test('leaves no temporary file after an import', async () => {
  const temporaryUri = createTemporaryFile('ABC');
  await fileStore.importFile(temporaryUri, PATH);
  expect(new File(temporaryUri).exists).toBe(false);
});

test('lists files at any depth as relative paths', async () => {
  const paths = [PATH, 'reports/b/photo.jpg'];
  for (const path of paths) await fileStore.writeText(path, 'ABC');
  expect(await fileStore.listFiles('reports')).toEqual(paths);
});

test('lists nothing for a missing directory', async () => {
  expect(await fileStore.listFiles('reports')).toEqual([]);
});

test('deletes a directory with its files', async () => {
  await fileStore.writeText(PATH, 'ABC');
  await fileStore.deleteDirectory('reports/a');
  expect(await fileStore.listFiles('reports')).toEqual([]);
});

test.each([
  ['deleteFile', PATH],
  ['deleteDirectory', 'reports/a'],
  ['deleteTemporaryFile', `${Paths.cache.uri}missing.jpg`],
])('%s succeeds for a missing path', async (functionName, path) => {
  await expect(fileStore[functionName](path)).resolves.toBeUndefined();
});
