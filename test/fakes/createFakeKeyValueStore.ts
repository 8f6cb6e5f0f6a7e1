import type { KeyValueStore } from '@/types/services';

import { NO_SPACE_MESSAGE } from './createFakeFileStore';
import type { RunOperation } from './createOperationControl';

export function createFakeKeyValueStore(
  storedValues: Map<string, string>,
  runOperation: RunOperation,
): KeyValueStore {
  return {
    getItem: (key) => runOperation({ name: 'getItem' }, () => storedValues.get(key) ?? null),
    setItem: (key, value) =>
      runOperation({ name: 'setItem', isWrite: true, storageFullMessage: NO_SPACE_MESSAGE }, () => {
        storedValues.set(key, value);
      }),
  };
}
