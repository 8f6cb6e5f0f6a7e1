import { assertTextLimit, type TextKind } from '@/storage/assertTextLimit';
import type { SqlValue } from '@/types/services';

/** A `plain` value is stored as it is. So is text, once it has passed the limit of its kind. */
export type ColumnType = 'plain' | 'boolean' | 'json' | TextKind;

export function encodeValue(column: string, type: ColumnType, value: unknown): SqlValue {
  if (value === null) return null;
  if (type === 'boolean') return Number(value);
  if (type === 'json') return JSON.stringify(value);
  if (type !== 'plain') assertTextLimit(column, String(value), type);
  return value as SqlValue;
}

export function decodeValue(type: ColumnType, value: unknown): unknown {
  if (value === null) return null;
  if (type === 'boolean') return value === 1;
  if (type === 'json') return JSON.parse(String(value));
  return value;
}
