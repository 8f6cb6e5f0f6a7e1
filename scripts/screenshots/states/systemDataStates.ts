import { openSample, type GetSubpath } from '../openSample';
import type { ScreenState } from '../types';

const STEP_PATH = '/system-data';
const getModulePath: GetSubpath = ({ moduleSpecs }) => `/modules/${moduleSpecs[0]?.id}`;
const getInverterPath: GetSubpath = ({ inverters }) => `/inverters/${inverters[0]?.id}`;

export const SYSTEM_DATA_STATES: ScreenState[] = [
  { name: 'system-data-empty', open: openSample('empty', STEP_PATH), isLong: true },
  { name: 'system-data-filled', open: openSample('signable', STEP_PATH), isLong: true },
  { name: 'system-data-locked', open: openSample('completed', STEP_PATH), isLong: true },
  { name: 'system-data-long-names', open: openSample('longNames', STEP_PATH), isLong: true },
  {
    name: 'system-data-invalid',
    open: openSample('signable', `${STEP_PATH}?field=peakPowerKwp`, (app) =>
      app.enterInvalidText('peakPowerKwp', '9.6.8'),
    ),
  },
  {
    name: 'system-data-peak-power-warning',
    open: openSample('signable', `${STEP_PATH}?field=peakPowerKwp`, (app) =>
      app.fillFields({ peakPowerKwp: '11' }),
    ),
  },
  {
    name: 'system-data-dictation-hint',
    open: openSample('empty', STEP_PATH, (app) =>
      app.tapButton(app.t('dictation.field', { label: app.t('field.customerName') })),
    ),
  },
  {
    name: 'system-data-date-picker',
    open: openSample('signable', STEP_PATH, (app) =>
      app.getRow(app.t('field.commissioningDate')).click(),
    ),
  },
  {
    name: 'module-empty',
    open: openSample('empty', STEP_PATH, (app) => app.tapButton(app.t('moduleSpec.add'))),
  },
  { name: 'module-filled', open: openSample('signable', getModulePath), isLong: true },
  {
    name: 'module-invalid',
    open: openSample('signable', getModulePath, (app) =>
      app.enterInvalidText('betaVocPctPerK', '0.25'),
    ),
  },
  { name: 'module-locked', open: openSample('completed', getModulePath) },
  {
    name: 'inverter-empty',
    open: openSample('empty', STEP_PATH, (app) => app.tapButton(app.t('inverter.add'))),
  },
  { name: 'inverter-filled', open: openSample('signable', getInverterPath), isLong: true },
  {
    name: 'inverter-invalid',
    open: openSample('signable', getInverterPath, (app) => app.enterInvalidText('mpptCount', '1')),
  },
  {
    name: 'inverter-in-use',
    open: openSample('signable', getInverterPath, (app) => app.tapButton(app.t('common.delete'))),
  },
  { name: 'inverter-locked', open: openSample('completed', getInverterPath) },
];
