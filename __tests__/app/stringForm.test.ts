import { screen } from '@testing-library/react-native';

import { buildSignableReport, buildString, buildUnmeasuredString } from '@/test/builders';
import { loadStoredReport, openReport } from '@/test/renderApp';
import { buildRows } from '@/test/storageBuilders';
import {
  getInput,
  leaveField,
  pressButton,
  pressElement,
  pressNextKey,
  typeText,
  withinCard,
  withinDialog,
} from '@/test/userActions';

function openString(...strings) {
  return openReport('strings/string-1', buildSignableReport({ strings }));
}

function buildSecondString(buildRow) {
  return buildRow({ id: 'string-2', sortIndex: 1, label: '1.1.2' });
}

describe('live checks', () => {
  test('the deviation follows each keystroke', async () => {
    await openString(buildString({ vocV: null }));

    await typeText('Voc measured', '38');
    expect(screen.getByLabelText('Flagged, −89.9 %')).toBeOnTheScreen();

    await typeText('Voc measured', '380');
    expect(screen.getByLabelText('OK, +1.1 %')).toBeOnTheScreen();
  });

  test('a check that cannot be evaluated names the input that it needs', async () => {
    await openString(buildString({ moduleTempC: null }));

    const card = withinCard('Open-circuit voltage');
    expect(card.getByText('Enter the module temperature')).toBeOnTheScreen();
  });

  test('the warning haptic fires on leaving a flagged field, and not while typing', async () => {
    const { haptics } = (await openString(buildString())).services;

    await typeText('Voc measured', '340');
    expect(haptics.signalWarning).not.toHaveBeenCalled();

    await pressNextKey();
    expect(haptics.signalWarning).toHaveBeenCalledTimes(1);
  });

  test('leaving a field whose value is in tolerance gives no warning haptic', async () => {
    const { haptics } = (await openString(buildString())).services;

    for (const text of ['3', '37', '375']) await typeText('Voc measured', text);
    await leaveField();

    expect(haptics.signalWarning).not.toHaveBeenCalled();
  });

  test.each([
    ['optimizer_voltage', { vocV: 10 }, /typical of power optimisers/],
    ['low_irradiance', { vocV: 352, irradianceWm2: 200 }, /Weak light \(200 W\/m²\)/],
    ['module_count_mismatch', { vocV: 336 }, /fits 9 modules, not 10/],
    ['parallel_strings', { iscA: 16 }, /fits 2 strings in parallel/],
    ['test_voltage_too_low', { insTestVoltageV: 250 }, /^500 V is recommended/],
  ])('the hint %s is shown', async (_kind, readings, message) => {
    await openString(buildString(readings));

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('the hint below_peer_strings is shown for one missing module in 25', async () => {
    const strings = buildRows(3, 'string', (row) =>
      buildString({ ...row, moduleCount: 25, vocV: row.id === 'string-1' ? 902 : 940 }),
    );
    await openString(...strings);

    expect(screen.getByText(/Lower than the other strings .* 1 module/)).toBeOnTheScreen();
  });
});

describe('insulation', () => {
  const toggleQuery = ['switch', { name: 'Above measuring range: + to earth' }];

  test('the toggle marks a typed reading as over range', async () => {
    const phone = await openString(buildUnmeasuredString());

    await typeText('+ to earth', '199');
    await pressElement(screen.getByRole(...toggleQuery));

    expect(getInput('+ to earth')).toHaveDisplayValue('>199');
    expect((await loadStoredReport(phone)).strings).toMatchObject([
      { insPosMOhm: 199, insPosIsOverRange: true },
    ]);
  });

  test('typing ">199" turns the toggle on', async () => {
    await openString(buildUnmeasuredString());

    await typeText('+ to earth', '>199');

    expect(screen.getByRole(...toggleQuery)).toBeChecked();
  });

  test('one tap copies + to −, with the over-range flag', async () => {
    const phone = await openString(buildString({ insNegMOhm: null, insNegIsOverRange: false }));

    await pressButton('Copy + to −');

    expect(getInput('− to earth')).toHaveDisplayValue('>199');
    expect((await loadStoredReport(phone)).strings).toMatchObject([
      { insNegMOhm: 199, insNegIsOverRange: true },
    ]);
  });
});

describe('moving between strings', () => {
  test('"Next string" opens the next open string', async () => {
    const openRow = buildUnmeasuredString({ id: 'string-3', sortIndex: 2, label: '1.1.3' });
    await openString(buildString(), buildSecondString(buildString), openRow);

    await pressButton('Next string');

    expect(screen.getByRole('heading', { name: 'String 1.1.3' })).toBeOnTheScreen();
  });

  test('"Add string" uses the next empty MPPT and copies the wiring, but no reading', async () => {
    const phone = await openString(buildString({ insTestVoltageV: 1000 }));

    await pressButton('Add string');

    expect(screen.getByRole('heading', { name: 'String 1.2.1' })).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).strings[1]).toMatchObject({
      mppt: 2,
      moduleCount: 10,
      insTestVoltageV: 1000,
      polarityOk: null,
      vocV: null,
      iscA: null,
      irradianceWm2: null,
      moduleTempC: null,
      insPosMOhm: null,
    });
  });

  test('one chip takes the previous irradiance and temperature', async () => {
    await openString(buildString(), buildSecondString(buildUnmeasuredString));
    await pressButton('Next string');

    await pressButton('As before: 800 W/m² · 45 °C');

    expect(getInput('Irradiance')).toHaveDisplayValue('800');
    expect(getInput('Module temperature')).toHaveDisplayValue('45');
  });

  test('a string is deleted after a confirmation', async () => {
    const phone = await openString(buildString());

    await pressButton('Delete string');
    await pressButton('Delete', withinDialog('Delete this string?'));

    expect((await loadStoredReport(phone)).strings).toEqual([]);
  });
});
