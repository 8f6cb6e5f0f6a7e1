import type { Page } from '@playwright/test';

/** Covers transitions, ripples and the form's delayed scrolling. */
const SETTLE_DELAY_MS = 500;
const MAX_PART_COUNT = 4;

/** Writes `<pathPrefix>.png`, and for a long screen `<pathPrefix>-2.png` and so on. */
export async function captureParts(page: Page, pathPrefix: string, isLong: boolean) {
  // A pointer that rests on a control would show its hover state.
  await page.mouse.move(0, 0);
  for (let partNumber = 1; partNumber <= MAX_PART_COUNT; partNumber++) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}${partNumber > 1 ? `-${partNumber}` : ''}.png` });
    if (!isLong || !(await page.evaluate(scrollDown))) return;
  }
}

/** Runs in the page. Scrolls the topmost scroll view, and returns false at its end. */
function scrollDown(): boolean {
  const overlapPx = 60;
  const minDistancePx = 24;
  const root = document.querySelector('[role="dialog"]') ?? document;
  const scrollView = [...root.querySelectorAll('div')].findLast(
    (element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
      element.scrollHeight - element.clientHeight - element.scrollTop > minDistancePx,
  );
  if (scrollView) scrollView.scrollTop += scrollView.clientHeight - overlapPx;
  return scrollView !== undefined;
}
