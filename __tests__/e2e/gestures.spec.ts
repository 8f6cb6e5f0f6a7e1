import { buildSignableReport } from '@/test/builders';

import { expect, test } from './support/fixtures';

const CUSTOMER_NAME = 'Katrin Berger';

test.describe('swiping a report card', () => {
  test.beforeEach(async ({ app }) => {
    await app.storeData({ reports: [buildSignableReport()] });
    await app.openPath('/');
    await app.reportList.swipeCard(CUSTOMER_NAME);
  });

  test('shows its actions without opening it', async ({ app, page }) => {
    await app.reportList.getSwipeAction('Delete').click({ trial: true });

    await expect(page).toHaveURL('/');
  });

  test('duplicates it', async ({ app }) => {
    await app.reportList.getSwipeAction('Duplicate').click();
    await app.tapButton('Back');

    await expect(app.reportList.getReportCards(CUSTOMER_NAME)).toHaveCount(2);
  });

  test('deletes it after a confirmation', async ({ app }) => {
    await app.reportList.getSwipeAction('Delete').click();
    await app.tapDialogButton('Delete');

    await expect(app.getHeading('No reports yet')).toBeVisible();
  });
});

test.describe('on a touch screen', () => {
  const STROKE_LENGTH_PX = 100;

  /** A mouse never scrolls by dragging, so this sends touch events. */
  async function dragFingerUp(element) {
    const { x, y, width, height } = await element.boundingBox();
    const session = await element.page().context().newCDPSession(element.page());
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const getPoint = (distance) => ({ x: x + width / 2, y: y + height - 10 - distance });

    await sendTouch('touchStart', [getPoint(0)]);
    for (let distance = 10; distance <= STROKE_LENGTH_PX; distance += 10) {
      await sendTouch('touchMove', [getPoint(distance)]);
    }
    await sendTouch('touchEnd', []);
  }

  test.use({ hasTouch: true });
  test.beforeEach(({ app }) => app.openReport(buildSignableReport(), '/signatures'));

  test('dragging beside the signature pad scrolls the page', async ({ app }) => {
    const pad = app.signatures.getPad('inspector');
    const { y: initialY } = await pad.boundingBox();

    await dragFingerUp(app.getCard('What you are signing'));

    await expect.poll(async () => (await pad.boundingBox()).y).toBeLessThan(initialY);
  });

  test('drawing on the signature pad does not scroll the page', async ({ app }) => {
    const pad = app.signatures.getPad('inspector');
    const initialBox = await pad.boundingBox();

    await dragFingerUp(pad);

    await expect(pad.getByText('Sign with your finger')).toBeHidden();
    expect(await pad.boundingBox()).toEqual(initialBox);
  });
});
