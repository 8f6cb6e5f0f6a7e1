import { useSyncExternalStore } from 'react';

import type { Handoff } from '@/dev/types';

import { createStore } from './createStore';

const store = createStore<Handoff[]>([]);

export const getHandoffs = store.getValue;

export function recordHandoff(handoff: Handoff): void {
  store.setValue([...getHandoffs(), handoff]);
}

export function useHandoffs(): Handoff[] {
  return useSyncExternalStore(store.subscribe, getHandoffs);
}
