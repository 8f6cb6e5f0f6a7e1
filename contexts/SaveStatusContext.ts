import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { AutosaveQueue, isSaveFailure, type SaveStatus } from '@/utils/AutosaveQueue';

/** Keeps "Saving" steady between keystrokes. */
const SAVED_DELAY_MS = 400;

export const [SaveStatusProvider, useAutosaveQueue] = createContextHook(
  () => useState(() => new AutosaveQueue())[0],
);

/** Reports `saved` after a short delay, and every other status at once. */
export function useSaveStatus(): SaveStatus {
  const { subscribe, getStatus } = useAutosaveQueue();
  const [status, setStatus] = useState(getStatus);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateStatus() {
      clearTimeout(timer);
      if (getStatus() === 'saved') timer = setTimeout(() => setStatus('saved'), SAVED_DELAY_MS);
      else setStatus(getStatus());
    }
    updateStatus();
    const unsubscribe = subscribe(updateStatus);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [getStatus, subscribe]);

  return status;
}

/** Unlike `useSaveStatus`, this does not render on successful writes. */
export function useSaveFailure() {
  const { subscribe, getStatus } = useAutosaveQueue();
  return useSyncExternalStore(subscribe, () => {
    const status = getStatus();
    return isSaveFailure(status) ? status : null;
  });
}
