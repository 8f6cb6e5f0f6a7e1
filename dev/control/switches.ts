import { useSyncExternalStore } from 'react';

import type { Switches } from '@/dev/types';

import { createStore } from './createStore';

const STORAGE_KEY = 'switches';
const DEFAULT_SWITCHES: Switches = {
  language: 'browser',
  isCameraDenied: false,
  isMailUnavailable: false,
  isStorageFull: false,
  isDatabaseUnreadable: false,
  printing: 'works',
};

// localStorage belongs to AsyncStorage, and a reset clears it.
const store = createStore<Switches>({
  ...DEFAULT_SWITCHES,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
});

export const getSwitches = store.getValue;

export function setSwitches(changes: Partial<Switches>): void {
  store.setValue({ ...getSwitches(), ...changes });
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(getSwitches()));
  // A phone's permission changes in its settings, after which AppState reports "active".
  if ('isCameraDenied' in changes) document.dispatchEvent(new Event('visibilitychange'));
}

export function useSwitches(): Switches {
  return useSyncExternalStore(store.subscribe, getSwitches);
}
