import { changeReport } from '../buildSamples';
import { openSample } from '../openSample';
import type { ScreenState } from '../types';

const STEP_PATH = '/measurements';

const openWithoutStrings: ScreenState['open'] = (app, { halfway }) =>
  app.openReport({ ...halfway, strings: [] }, STEP_PATH);

export const MEASUREMENT_STATES: ScreenState[] = [
  { name: 'measurements-no-inverter', open: openSample('empty', STEP_PATH) },
  { name: 'measurements-empty', open: openWithoutStrings, isLong: true },
  {
    name: 'measurements-setup-sheet',
    async open(app, samples) {
      await openWithoutStrings(app, samples);
      await app.strings.openSetupSheet();
      await app.strings.fillSetupSheet(1, 11);
    },
  },
  { name: 'measurements-filled', open: openSample('signable', STEP_PATH), isLong: true },
  { name: 'measurements-40-strings', open: openSample('commercial', STEP_PATH), isLong: true },
  { name: 'measurements-locked', open: openSample('completed', STEP_PATH) },
  { name: 'measurements-long-names', open: openSample('longNames', STEP_PATH), isLong: true },
  {
    name: 'conditions-empty',
    async open(app, { empty }) {
      const instrument = { instrumentMake: '', instrumentModel: '', instrumentSerial: '' };
      await app.storeData({
        reports: [changeReport(empty, { ...instrument, calibrationDate: null })],
      });
      await app.openPath(`/reports/${empty.report.id}/conditions`);
    },
  },
  { name: 'conditions-filled', open: openSample('signable', '/conditions') },
  { name: 'conditions-locked', open: openSample('completed', '/conditions') },
];
