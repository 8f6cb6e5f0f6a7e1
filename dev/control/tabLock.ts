/**
 * Resolves when no other tab has the preview open, because only one tab can open the database
 * file. The lock is held until the page unloads.
 */
export const tabLock = new Promise<void>((resolve) => {
  void navigator.locks.request('helioproof-preview', () => {
    resolve();
    return new Promise(() => {});
  });
});
