import { toStorageError } from './toStorageError';

export type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time in call order. A failed one rejects with a `StorageError`. */
export function createQueue(): Enqueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation).catch((error: unknown) => {
      throw toStorageError(error);
    });
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
