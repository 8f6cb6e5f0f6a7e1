import { getSwitches } from '@/dev/control/switches';
import type { FileStore, KeyValueStore } from '@/types/services';

export function limitFileStore(fileStore: FileStore): FileStore {
  return {
    ...fileStore,
    getFreeBytes: async () => (getSwitches().isStorageFull ? 0 : fileStore.getFreeBytes()),
    writeText: (path, text) => writeUnlessFull(() => fileStore.writeText(path, text)),
    importFile: (uri, path) => writeUnlessFull(() => fileStore.importFile(uri, path)),
  };
}

export function limitKeyValueStore(keyValueStore: KeyValueStore): KeyValueStore {
  return {
    ...keyValueStore,
    setItem: (key, value) => writeUnlessFull(() => keyValueStore.setItem(key, value)),
  };
}

async function writeUnlessFull(write: () => Promise<void>): Promise<void> {
  if (getSwitches().isStorageFull) throw new Error('ENOSPC (No space left on device)');
  await write();
}
