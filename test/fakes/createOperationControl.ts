export interface Operation {
  /** The function's name, or the SQL text of a database operation. */
  name: string;
  isWrite?: boolean;
  /** The message with which the operation fails while the storage is full. */
  storageFullMessage?: string;
}

export type RunOperation = <Result>(operation: Operation, execute: () => Result) => Promise<Result>;

const waitForever = () => new Promise<never>(() => {});

/** Every operation of a fake passes through `runOperation`, which injects the faults. */
export function createOperationControl() {
  const createState = () => ({
    failures: new Map<number, string>(),
    stop: null as { index: number; onStop(): void } | null,
    writeDelay: null as Promise<void> | null,
  });
  let state = createState();
  let isStorageFull = false;
  const operationLog: string[] = [];
  let operationCount = 0;

  const runOperation: RunOperation = async (operation, execute) => {
    const launchState = state;
    const index = ++operationCount;
    operationLog.push(operation.name);
    if (state.stop && index >= state.stop.index) {
      state.stop.onStop();
      await waitForever();
    }
    await (operation.isWrite ? state.writeDelay : null);
    if (state !== launchState) await waitForever();
    if (state.failures.has(index)) throw new Error(state.failures.get(index));
    if (isStorageFull && operation.storageFullMessage)
      throw new Error(operation.storageFullMessage);
    return execute();
  };

  return {
    runOperation,
    isStorageFull: () => isStorageFull,
    /** Abandons the operations in progress and clears all faults except a full storage. */
    resetOperations() {
      state = createState();
    },
    controls: {
      /** The name of every attempted operation. Set `length = 0` to clear it. */
      operationLog,
      /** Fails inserts, updates, file writes and key-value writes, and reports 0 free bytes. */
      setStorageFull(isFull: boolean) {
        isStorageFull = isFull;
      },
      /** Holds all writes until the returned function is called. */
      delayWrites() {
        let resumeWrites = () => {};
        state.writeDelay = new Promise((resolve) => (resumeWrites = resolve));
        return resumeWrites;
      },
      /** Fails the nth operation from now (1 is the next), once and without effect. */
      failAtOperation(ordinal: number, message = 'Injected I/O error') {
        state.failures.set(operationCount + ordinal, message);
      },
      /** Ends the process before the nth operation from now: none settles until `restart`. */
      stopAtOperation(ordinal: number) {
        return new Promise<void>((onStop) => {
          state.stop = { index: operationCount + ordinal, onStop };
        });
      },
    },
  };
}
