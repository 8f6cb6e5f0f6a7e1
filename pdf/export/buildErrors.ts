import { PdfBuildError } from '@/pdf/PdfBuildError';
import type { FileStore } from '@/types/services';

/** Native write errors have no common code. With less free space than this, it is the cause. */
const LOW_SPACE_BYTES = 32_000_000;

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new PdfBuildError('build_failed', 'The build was aborted');
}

export async function assertFreeSpace(fileStore: FileStore, requiredBytes: number): Promise<void> {
  if (await isFreeSpaceBelow(fileStore, requiredBytes)) {
    throw new PdfBuildError('storage_full', `The build needs ${requiredBytes} free bytes`);
  }
}

export async function toPdfBuildError(
  cause: unknown,
  fileStore: FileStore,
): Promise<PdfBuildError> {
  if (cause instanceof PdfBuildError) return cause;
  const isStorageFull =
    (cause instanceof Error && 'code' in cause && cause.code === 'storage_full') ||
    (await isFreeSpaceBelow(fileStore, LOW_SPACE_BYTES));
  const code = isStorageFull ? 'storage_full' : 'build_failed';
  return new PdfBuildError(code, `The build failed: ${String(cause)}`, { cause });
}

/** For deleting leftovers: a failure must not replace the outcome of the build. */
export async function ignoreFailure(cleanup: Promise<void>): Promise<void> {
  await cleanup.catch(() => undefined);
}

async function isFreeSpaceBelow(fileStore: FileStore, thresholdBytes: number): Promise<boolean> {
  const freeBytes = await fileStore.getFreeBytes().catch(() => null);
  return freeBytes !== null && freeBytes < thresholdBytes;
}
