import { TEXT_LIMITS } from '@/constants/limits';

import { StorageError } from './StorageError';

export type TextKind = keyof typeof TEXT_LIMITS;

/** Counts code points, so that a surrogate pair is one character. */
export function assertTextLimit(fieldName: string, text: string, kind: TextKind): void {
  const limit = TEXT_LIMITS[kind];
  if (text.length > limit && Array.from(text).length > limit) {
    throw new StorageError('limit_exceeded', `${fieldName} is longer than ${limit} characters.`);
  }
}
