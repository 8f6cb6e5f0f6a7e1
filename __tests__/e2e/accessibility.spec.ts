import { buildChecklist, buildPhoto, buildSignableReport, REPORT_ID } from '@/test/builders';

import { expect, test } from './support/fixtures';

const MIN_TARGET_SIZE_PX = 48;
const CONTROL_ROLES = ['button', 'link', 'radio', 'searchbox', 'switch', 'tab', 'textbox'];
const REPORT_SUBPATHS = [
  '',
  '/system-data',
  '/modules/module-1',
  '/inverters/inverter-1',
  '/visual-inspection',
  '/camera/item-1',
  '/measurements',
  '/conditions',
  '/strings/string-1',
  '/result',
  '/signatures',
];
const PATHS = ['/', '/settings', ...REPORT_SUBPATHS.map((path) => `/reports/${REPORT_ID}${path}`)];

/** Calls `inspect` with all controls of each main screen. */
async function visitMainScreens(app, inspect) {
  const details = buildSignableReport({
    checklistItems: buildChecklist({ 'item-2': { verdict: 'fail', note: 'Loose clamp' } }),
    photos: [buildPhoto()],
    report: { result: 'passed_with_defects' },
  });
  const controls = findControls(app.page);
  await app.storeData({ reports: [details], hasProfile: true });

  for (const path of PATHS) {
    await app.openPath(path);
    // The header and the footer render before a list's rows.
    await expect.poll(() => controls.count(), path).toBeGreaterThan(3);
    await inspect(controls, path);
  }
  await app.openPath(`/reports/${REPORT_ID}/pdf`);
  await app.waitForPdf();
  await inspect(controls, 'PDF');
}

function findControls(page, options = {}) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, options)).reduce((all, next) =>
    all.or(next),
  );
}

test('every control on the main screens has an accessible name', async ({ app, page }) => {
  await visitMainScreens(app, async (_controls, path) => {
    await expect.soft(findControls(page, { name: /^\s*$/ }), path).toHaveCount(0);
  });
});

test('every control on the main screens is at least 48 × 48', async ({ app }) => {
  await visitMainScreens(app, async (controls, path) => {
    const targets = await controls.evaluateAll((elements) =>
      elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? textContent,
        size: Math.min(offsetWidth, offsetHeight),
      })),
    );
    expect
      .soft(
        targets.filter(({ size }) => size < MIN_TARGET_SIZE_PX),
        path,
      )
      .toEqual([]);
  });
});
