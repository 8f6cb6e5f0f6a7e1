import type { Page } from '@playwright/test';

/** Returns the number of pointer presses that the page receives during `interact`. */
export async function countTaps(page: Page, interact: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await interact();
  return counter.evaluate(({ tapCount }) => tapCount);
}
