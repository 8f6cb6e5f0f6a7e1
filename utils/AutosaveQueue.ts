import { getStorageErrorCode, StorageError } from '@/storage/StorageError';

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed' | 'storage_full';

export interface PendingWrite {
  /** The report id, or another name for the data that the write changes. */
  ownerId: string;
  write(): Promise<void>;
  /** Called when storage refuses the write for good, for example on a locked report. */
  onRefused?(): void;
}

/**
 * Writes edits in the order in which they were made. A failed write stays at the head and holds
 * back later ones, so that a retry can never put an older value over a newer one.
 */
export class AutosaveQueue {
  private pendingWrites: PendingWrite[] = [];
  private activeRun: Promise<void> | null = null;
  private status: SaveStatus = 'idle';
  private readonly listeners = new Set<() => void>();

  getStatus = (): SaveStatus => this.status;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  enqueue(pendingWrite: PendingWrite): void {
    this.pendingWrites.push(pendingWrite);
    if (!isSaveFailure(this.status)) this.setStatus('saving');
    void this.writePending();
  }

  /** Resolves when every write is stored or one has failed. Never rejects. */
  writePending(): Promise<void> {
    if (this.pendingWrites.length > 0) this.activeRun ??= this.runWrites();
    return this.activeRun ?? Promise.resolve();
  }

  /** Rejects unless every write is stored. For actions that read the stored report. */
  async flush(): Promise<void> {
    await this.writePending();
    if (!isSaveFailure(this.status)) return;
    const code = this.status === 'storage_full' ? 'storage_full' : 'operation_failed';
    throw new StorageError(code, `${this.pendingWrites.length} pending writes could not be stored`);
  }

  discardWrites(ownerId: string): void {
    this.pendingWrites = this.pendingWrites.filter((entry) => entry.ownerId !== ownerId);
    if (this.pendingWrites.length === 0) this.setStatus('idle');
  }

  private async runWrites(): Promise<void> {
    let status: SaveStatus = 'saved';
    for (let head = this.pendingWrites[0]; head; head = this.pendingWrites[0]) {
      status = await attemptWrite(head);
      if (isSaveFailure(status)) break;
      this.pendingWrites = this.pendingWrites.filter((entry) => entry !== head);
    }
    this.activeRun = null;
    this.setStatus(status);
  }

  private setStatus(status: SaveStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }
}

export function isSaveFailure(status: SaveStatus): status is 'failed' | 'storage_full' {
  return status === 'failed' || status === 'storage_full';
}

async function attemptWrite({ write, onRefused }: PendingWrite): Promise<SaveStatus> {
  try {
    await write();
    return 'saved';
  } catch (error) {
    const code = getStorageErrorCode(error);
    if (code === 'storage_full') return 'storage_full';
    if (code === 'operation_failed') return 'failed';
    onRefused?.();
    return 'idle';
  }
}
