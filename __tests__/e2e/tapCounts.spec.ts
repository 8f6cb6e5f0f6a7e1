import { buildSignableReport, buildString, buildUnmeasuredString } from '@/test/builders';

import { countTaps } from './support/countTaps';
import { expect, test } from './support/fixtures';

/** The page cannot see a tap on the keyboard. */
const KEYBOARD_MICROPHONE_TAP_COUNT = 1;

test.beforeEach(async ({ app }) => {
  const openString = buildUnmeasuredString({
    id: 'string-2',
    sortIndex: 1,
    mppt: 2,
    label: '1.2.1',
  });
  const details = buildSignableReport({ strings: [buildString(), openString] });
  await app.openReport(details, '/measurements');
  await app.strings.getGridCell('1.1.1', 'ok').click();
});

test('a further string is typed with at most 6 taps', async ({ app, page }) => {
  const tapCount = await countTaps(page, async () => {
    await app.tapButton('Next string');
    await app.getRow('As before').click();
    await app.getRadio('Yes').click();
    await app.getField('vocV').click();
    // A line break presses the keyboard's next key.
    await page.keyboard.type('375.2\n8.02\n199');
    await page.getByRole('switch', { name: 'Above measuring range: + to earth' }).click();
    await app.tapButton('Copy + to −');
  });
  await app.tapButton('Done');

  await expect(app.strings.getGridCell('1.2.1', 'ok')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(6);
});

test('a further string is dictated with at most 4 taps', async ({ app, page }) => {
  const tapCount = await countTaps(page, async () => {
    await app.tapButton('Next string');
    await app.tapButton('Dictate');
    await expect(app.strings.getDictationInput()).toBeFocused();
    await page.keyboard.insertText(
      'Voltage 375.2, current 8.02, irradiance 800, temperature 45, polarity correct, insulation greater than 199',
    );
    await app.strings.applyDictation(7);
  });
  await app.tapButton('Done');

  await expect(app.strings.getGridCell('1.2.1', 'ok')).toBeVisible();
  expect(tapCount + KEYBOARD_MICROPHONE_TAP_COUNT).toBeLessThanOrEqual(4);
});
