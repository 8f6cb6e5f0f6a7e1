import type { StorageServices } from '@/storage/StorageContext';

import { createFakeDatabase } from './createFakeDatabase';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeImageResizer } from './createFakeImageResizer';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createIdGenerator } from './createIdGenerator';
import { createOperationControl } from './createOperationControl';

/** The storage services of a phone with a fresh install, and controls to inspect and break them. */
export function createFakeDevice() {
  const { runOperation, resetOperations, isStorageFull, controls } = createOperationControl();
  const database = createFakeDatabase(runOperation);
  const fileSystem = createFakeFileSystem();
  const storedValues = new Map<string, string>();
  let freeBytes: number | null = 10_000_000_000;

  const services: StorageServices = {
    openDatabase: database.openDatabase,
    keyValueStore: createFakeKeyValueStore(storedValues, runOperation),
    fileStore: createFakeFileStore(fileSystem, runOperation, () =>
      isStorageFull() ? 0 : freeBytes,
    ),
    imageResizer: createFakeImageResizer(fileSystem, runOperation),
    generateId: createIdGenerator(),
  };

  return {
    services,
    storedValues,
    ...controls,
    ...database.controls,
    ...fileSystem,
    /** Changes only what `getFreeBytes` reports. */
    setFreeBytes(byteCount: number | null) {
      freeBytes = byteCount;
    },
    /** Ends the app's process and keeps its data. `services` then serves the next launch. */
    restart() {
      resetOperations();
      database.closeConnections();
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
