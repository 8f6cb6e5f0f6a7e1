import { expect, type Locator } from '@playwright/test';

import { Controls } from './Controls';
import { dragPointer } from './dragPointer';

export class ReportListPage extends Controls {
  getReportCards(customerName: string): Locator {
    return this.page.getByRole('button').filter({ hasText: customerName });
  }

  /** Swipe actions have no role, because screen readers use the card's menu instead. */
  getSwipeAction(label: string): Locator {
    return this.page.getByText(label, { exact: true }).first();
  }

  searchReports(query: string): Promise<void> {
    return this.page.getByRole('searchbox').fill(query);
  }

  async swipeCard(customerName: string): Promise<void> {
    const card = this.getReportCards(customerName).first();
    await dragPointer(card, [
      { x: 0.8, y: 0.4 },
      { x: 0.1, y: 0.4 },
    ]);
    await expect.poll(async () => (await card.boundingBox())?.x).toBeLessThan(-100);
  }
}
