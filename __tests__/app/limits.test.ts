import { screen } from '@testing-library/react-native';

import {
  buildChecklist,
  buildInverter,
  buildModuleSpec,
  buildPhoto,
  buildSignableReport,
  buildString,
} from '@/test/builders';
import { loadStoredReport, openReport } from '@/test/renderApp';
import { buildCustomItem, buildPhotoWithPath, buildRows } from '@/test/storageBuilders';
import { getInput, leaveField, pressButton, typeText, withinDialog } from '@/test/userActions';

describe('row limits', () => {
  const customItems = buildRows(100, 'custom', (row) => buildCustomItem({ ...row, group: 'ac' }));

  test.each([
    [
      '500 strings',
      'strings/string-1',
      'Add string',
      { strings: buildRows(500, 'string', buildString) },
    ],
    [
      '200 photos',
      'camera/item-1',
      'Take photo',
      { photos: buildRows(200, 'photo', buildPhotoWithPath) },
    ],
    [
      '100 inverters',
      'system-data',
      'Add inverter',
      { inverters: buildRows(100, 'inverter', buildInverter) },
    ],
    [
      '100 module types',
      'system-data',
      'Add module type',
      { moduleSpecs: buildRows(100, 'module', buildModuleSpec) },
    ],
    [
      '100 check items',
      'visual-inspection',
      'Add check item',
      { checklistItems: [...buildChecklist(), ...customItems] },
    ],
  ])('adding to %s names the limit and stores nothing', async (limit, path, buttonName, rows) => {
    const phone = await openReport(path, buildSignableReport(rows));
    phone.statementLog.length = 0;

    await pressButton(buttonName);

    const dialog = withinDialog('Limit reached');
    expect(dialog.getByText(`up to ${limit}`, { exact: false })).toBeOnTheScreen();
    expect(phone.statementLog).toEqual([]);
  });

  test('"Set up strings" creates nothing when the result would exceed 500 strings', async () => {
    const inverters = [buildInverter({ mpptCount: 32 })];
    const phone = await openReport('measurements', buildSignableReport({ inverters, strings: [] }));
    await pressButton('Set up strings');
    await typeText('Strings per MPPT', '16');
    await typeText('Modules per string', '10');

    await pressButton('Create 512 strings');

    expect(withinDialog('Limit reached').getByText(/up to 500 strings/)).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).strings).toEqual([]);
  });
});

describe('text limits', () => {
  const details = buildSignableReport({
    checklistItems: buildChecklist({ 'item-1': { verdict: 'fail' } }),
    photos: [buildPhoto()],
  });

  function getLimitAlert(limit) {
    const name = `Not saved: the limit is ${limit} characters. Remove 1 character.`;
    return screen.getByRole('alert', { name });
  }

  test.each([
    ['Customer name', 200, 'system-data', ({ report }) => report.customerName],
    ['Caption', 200, 'photos/photo-1', ({ photos }) => photos[0].caption],
    ['Note', 2_000, 'visual-inspection', ({ checklistItems }) => checklistItems[0].note],
    ['Remarks', 20_000, 'result', ({ report }) => report.remarks],
  ])(
    '"%s" stores %i characters, and keeps more on screen with a message',
    async (label, limit, path, selectText) => {
      const phone = await openReport(path, details);

      await typeText(label, 'x'.repeat(limit));
      await typeText(label, 'x'.repeat(limit + 1));
      await leaveField();

      expect(getLimitAlert(limit)).toBeOnTheScreen();
      expect(getInput(label).props.value).toHaveLength(limit + 1);
      expect(selectText(await loadStoredReport(phone))).toHaveLength(limit);
    },
  );

  test('leaving the screen with text over the limit says that it was not saved', async () => {
    await openReport('system-data', details);
    await typeText('City', 'x'.repeat(201));

    await pressButton('Back');

    const dialog = withinDialog('Text too long, not saved');
    expect(dialog.getByText(/^“City” was longer than 200 characters/)).toBeOnTheScreen();
  });

  test('dictated readings over 2000 characters show a message and cannot be applied', async () => {
    await openReport('strings/string-1', details);
    await pressButton('Dictate');

    await typeText('Readings', 'voltage 376'.padEnd(2_001));

    expect(getLimitAlert(2_000)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});
