import { CHECKLIST_GROUPS } from '@/constants/checklist';
import { buildChecklist, buildNewReport, buildSignableReport, buildString } from '@/test/builders';

import { expect, test } from './support/fixtures';

test("the keyboard's next key moves through a form", async ({ app, page }) => {
  await app.openReport(buildNewReport(), '/system-data');
  await app.getField('customerName').click();

  for (const fieldName of [
    'customerContact',
    'siteStreet',
    'sitePostcode',
    'siteCity',
    'gridRef',
    'peakPowerKwp',
  ]) {
    await page.keyboard.press('Enter');
    await expect(app.getField(fieldName)).toBeFocused();
  }
});

test('a link to a missing field scrolls it into view and focuses it', async ({ app }) => {
  await app.openReport(
    buildSignableReport({ strings: [buildString({ insNegMOhm: null, insNegIsOverRange: false })] }),
  );

  await app.getRow('− to earth').click();

  await expect(app.getField('insNegMOhm')).toBeInViewport({ ratio: 1 });
  await expect(app.getField('insNegMOhm')).toBeFocused();
});

test('a link to an item without a verdict scrolls it into view', async ({ app }) => {
  const checklistItems = buildChecklist({ 'item-22': { verdict: 'unset' } });
  const { text } = checklistItems.find(({ id }) => id === 'item-22');
  await app.openReport(buildSignableReport({ checklistItems }), '/signatures');

  await app.getRow(text).click();

  await expect(app.getCard(text)).toBeInViewport({ ratio: 0.99 });
});

test('each group chip jumps to its group', async ({ app }) => {
  await app.openReport(buildNewReport(), '/visual-inspection');

  for (const group of [...CHECKLIST_GROUPS].reverse()) {
    await app.checklist.getGroupChip(group).click();
    await expect(app.getHeading(app.t(`group.${group}`))).toBeInViewport();
    await expect(app.checklist.getGroupChip(group)).toHaveAttribute('aria-selected', 'true');
  }
});
