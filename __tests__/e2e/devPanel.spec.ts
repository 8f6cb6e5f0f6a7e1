import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the dev panel loads a sample report', async ({ app }) => {
  await app.openPath('/');

  await app.getRow('Load a 10 kWp house').click();

  // The panel draws and stores the sample's photos first.
  await expect(app.reportList.getReportCards('Katrin Berger')).toBeVisible({ timeout: 90_000 });
});
