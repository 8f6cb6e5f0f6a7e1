import { screen } from '@testing-library/react-native';

import {
  buildInverter,
  buildModuleSpec,
  buildNewReport,
  buildSignableReport,
  buildString,
} from '@/test/builders';
import { PICKED_DATE } from '@/test/fakes/createFakePhone';
import { getFocusedLabel } from '@/test/fakes/nativeViews';
import { loadStoredReport, openReport } from '@/test/renderApp';
import { buildRows } from '@/test/storageBuilders';
import {
  getInput,
  leaveField,
  pressButton,
  pressNextKey,
  typeText,
  waitForApp,
  withinDialog,
} from '@/test/userActions';

describe('system data', () => {
  test('"Use 9.68" takes the computed peak power', async () => {
    const moduleSpecs = [buildModuleSpec({ pmaxW: 440, quantity: 22 })];
    const phone = await openReport('system-data', buildSignableReport({ moduleSpecs }));
    await typeText('Peak power', '12');

    await pressButton('Use 9.68');

    expect(getInput('Peak power')).toHaveDisplayValue('9.68');
    expect((await loadStoredReport(phone)).report.peakPowerKwp).toBe(9.68);
  });

  test('the next key moves to the following field', async () => {
    await openReport('system-data', buildNewReport());
    await typeText('Street and number', 'Am Hang 3');

    await pressNextKey();

    expect(getFocusedLabel()).toBe('Postcode');
  });

  test('a picked date is stored', async () => {
    const phone = await openReport('system-data', buildNewReport());

    await pressButton('Commissioning date: Choose');
    await pressButton(/Pick date/i);

    expect((await loadStoredReport(phone)).report.commissioningDate).toBe(PICKED_DATE);
  });

  test('a duplicated inverter has everything but the serial number', async () => {
    const phone = await openReport('inverters/inverter-1', buildSignableReport());

    await pressButton('Duplicate');

    expect(getFocusedLabel()).toBe('Serial number');
    expect((await loadStoredReport(phone)).inverters).toMatchObject([
      { serial: 'VX-1001' },
      { manufacturer: 'Voltaro', model: 'VX 10', serial: '', ratedAcKw: 10, mpptCount: 2 },
    ]);
  });

  describe.each([
    ['inverter', 'inverters', 'inverters/inverter-1', 'Delete'],
    ['module type', 'moduleSpecs', 'modules/module-1', 'Delete module type'],
  ])('deleting the %s', (noun, collection, path, buttonName) => {
    test('is refused with the strings that use it', async () => {
      const phone = await openReport(path, buildSignableReport());

      await pressButton(buttonName);
      expect(withinDialog(`This ${noun} is in use`).getByText(/: 1\.1\.1$/)).toBeOnTheScreen();

      await pressButton('OK');
      expect((await loadStoredReport(phone))[collection]).toHaveLength(1);
    });

    test('succeeds when no string uses it', async () => {
      const phone = await openReport(path, buildSignableReport({ strings: [] }));

      await pressButton(buttonName);
      await pressButton('Delete', withinDialog(`Delete this ${noun}?`));

      expect((await loadStoredReport(phone))[collection]).toEqual([]);
    });
  });

  test('deleting an inverter renumbers the generated string labels', async () => {
    const inverters = buildRows(2, 'inverter', buildInverter);
    const strings = [buildString({ inverterId: 'inverter-2', label: '2.1.1' })];
    const phone = await openReport(
      'inverters/inverter-1',
      buildSignableReport({ inverters, strings }),
    );

    await pressButton('Delete');
    await pressButton('Delete', withinDialog('Delete this inverter?'));

    expect((await loadStoredReport(phone)).strings[0].label).toBe('1.1.1');
  });

  describe('with a string on MPPT 2', () => {
    const strings = [buildString({ mppt: 2, label: '1.2.1' })];
    const refusal = 'Not changed: MPPT 2 is in use. Move these strings first: 1.2.1';

    test('an MPPT count of 1 is refused on blur', async () => {
      const phone = await openReport('inverters/inverter-1', buildSignableReport({ strings }));

      await typeText('MPPT count', '1');
      await leaveField();

      expect(screen.getByRole('alert', { name: refusal })).toBeOnTheScreen();
      expect((await loadStoredReport(phone)).inverters[0].mpptCount).toBe(2);
    });

    test('an MPPT count of 1 is refused after a pause in typing', async () => {
      await openReport('inverters/inverter-1', buildSignableReport({ strings }));

      await typeText('MPPT count', '1');
      await waitForApp();

      expect(screen.getByRole('alert', { name: refusal })).toBeOnTheScreen();
    });

    test('an MPPT count of 12 can be typed through 1', async () => {
      const phone = await openReport('inverters/inverter-1', buildSignableReport({ strings }));

      await typeText('MPPT count', '1');
      expect(screen.queryByRole('alert')).toBeNull();

      await typeText('MPPT count', '12');
      await leaveField();
      expect((await loadStoredReport(phone)).inverters[0].mpptCount).toBe(12);
    });
  });
});

describe('measurements', () => {
  const blankInstrument = {
    instrumentMake: '',
    instrumentModel: '',
    instrumentSerial: '',
    calibrationDate: null,
  };

  test('an empty instrument is prefilled from the profile', async () => {
    const phone = await openReport('measurements', buildNewReport({ report: blankInstrument }));

    expect(screen.getByText(/^Meterline PV-2/)).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).report.instrumentSerial).toBe('88214');
  });

  test('an entered instrument is not replaced by that of the profile', async () => {
    const report = { ...blankInstrument, instrumentMake: 'Voltcheck' };
    const phone = await openReport('measurements', buildNewReport({ report }));

    expect((await loadStoredReport(phone)).report).toMatchObject(report);
  });

  test('"Set up strings" creates labelled strings on every MPPT', async () => {
    const phone = await openReport('measurements', buildSignableReport({ strings: [] }));

    await pressButton('Set up strings');
    await typeText('Strings per MPPT', '2');
    await typeText('Modules per string', '11');
    await pressButton('Create 4 strings');

    expect(screen.getAllByRole('button', { name: /^String .*: Open$/ })).toHaveLength(4);
    expect((await loadStoredReport(phone)).strings).toMatchObject(
      ['1.1.1', '1.1.2', '1.2.1', '1.2.2'].map((label) => ({ label, moduleCount: 11 })),
    );
  });

  test('editing a module type re-evaluates its strings', async () => {
    await openReport(
      'measurements',
      buildSignableReport({ moduleSpecs: [buildModuleSpec({ quantity: 12 })] }),
    );
    expect(screen.getByRole('button', { name: 'String 1.1.1: OK' })).toBeOnTheScreen();

    // The warning about the module total links to the module type.
    await pressButton('Open');
    await typeText('Voc STC', '45');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'String 1.1.1: Flagged' })).toBeOnTheScreen();
  });

  test('two strings with one label show a warning', async () => {
    await openReport(
      'measurements',
      buildSignableReport({ strings: buildRows(2, 'string', buildString) }),
    );

    expect(screen.getByText('More than one string is labelled “1.1.1”.')).toBeOnTheScreen();
  });
});
