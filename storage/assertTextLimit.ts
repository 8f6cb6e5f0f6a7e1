import { TEXT_LIMITS } from '@/constants/limits';
import { countCharacters } from '@/utils/text';

import { StorageError } from './StorageError';

export type TextKind = keyof typeof TEXT_LIMITS;

export function assertTextLimit(fieldName: string, text: string, kind: TextKind): void {
  const limit = TEXT_LIMITS[kind];
  if (text.length > limit && countCharacters(text) > limit) {
    throw new StorageError('limit_exceeded', `${fieldName} is longer than ${limit} characters.`);
  }
}
