export type StorageErrorCode =
  | 'storage_full'
  | 'operation_failed'
  | 'report_locked'
  | 'limit_exceeded'
  | 'row_in_use'
  | 'signing_blocked'
  | 'report_changed'
  | 'database_unreadable'
  | 'database_too_new'
  | 'profile_unreadable';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'StorageError';
  }
}

export function getStorageErrorCode(error: unknown): StorageErrorCode {
  return error instanceof StorageError ? error.code : 'operation_failed';
}
