import type { Locator } from '@playwright/test';

/** Both coordinates are fractions of the element's size. */
export interface RelativePoint {
  x: number;
  y: number;
}

const STEPS_PER_SEGMENT = 6;

export async function dragPointer(element: Locator, points: RelativePoint[]): Promise<void> {
  const { mouse } = element.page();
  // Scrolls the element into view and waits until it stops moving.
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error(`element ${element} has no bounding box.`);

  for (const [index, { x, y }] of points.entries()) {
    const steps = index === 0 ? 1 : STEPS_PER_SEGMENT;
    await mouse.move(box.x + x * box.width, box.y + y * box.height, { steps });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
