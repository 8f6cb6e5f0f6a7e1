import { StorageError, type StorageErrorCode } from './StorageError';

/**
 * expo-sqlite and expo-file-system report the cause of a failure only in the message text, which
 * each platform wraps differently. The first matching pattern decides.
 */
const MESSAGE_PATTERNS: [RegExp, StorageErrorCode][] = [
  // Raised by `database/triggers.ts`.
  [/report_locked/, 'report_locked'],
  [/limit_exceeded/, 'limit_exceeded'],
  [/row_in_use/, 'row_in_use'],
  // SQLITE_CONSTRAINT: the same statement would fail again.
  [/constraint failed|cannot store \w+ value/, 'report_changed'],
  // SQLITE_FULL, then ENOSPC as Android and POSIX word it.
  [/database or disk is full|ENOSPC|No space left on device/, 'storage_full'],
  // NSFileWriteOutOfSpaceError in English. `files/freeSpace.ts` covers its translations.
  [/out of space|enough space/, 'storage_full'],
];

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const message = String(error);
  const code = MESSAGE_PATTERNS.find(([pattern]) => pattern.test(message))?.[1];
  return new StorageError(code ?? 'operation_failed', message, { cause: error });
}
