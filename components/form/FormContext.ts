import { createContext } from 'react';
import type { View } from 'react-native';

interface FormRegistry {
  /** The text fields in the order of the keyboard's next key. */
  fieldOrder: readonly string[];
  views: Map<string, View>;
  inputs: Map<string, { focus(): void }>;
}

export function createFormRegistry(fieldOrder: readonly string[]): FormRegistry {
  return { fieldOrder, views: new Map(), inputs: new Map() };
}

export const FormContext = createContext<FormRegistry | null>(null);
export const ReadOnlyContext = createContext(false);
