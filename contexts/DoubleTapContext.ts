import createContextHook from '@nkzw/create-context-hook';
import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Provides `isDoubleTap(actionName)`. The state is app-wide because the first tap often opens a
 * screen that has the same button under the finger.
 */
export const [DoubleTapProvider, useDoubleTapCheck] = createContextHook(() => {
  const lastTap = useRef({ actionName: '', timeMs: 0 });
  return useCallback((actionName: string) => {
    const timeMs = performance.now();
    const isDoubleTap =
      lastTap.current.actionName === actionName &&
      timeMs - lastTap.current.timeMs < DOUBLE_TAP_INTERVAL_MS;
    if (!isDoubleTap) lastTap.current = { actionName, timeMs };
    return isDoubleTap;
  }, []);
});
