import type { StringMeasurement } from '@/types/report';

import { getFirstStringPath, getLastStringPath, openSample } from '../openSample';
import type { ScreenState } from '../types';

/** Changes the first string, which is expected to measure about 434 V and 10 A. */
function openHint(
  fieldName: keyof StringMeasurement,
  changes: Partial<StringMeasurement>,
): ScreenState['open'] {
  return (app, { signable }) => {
    const strings = signable.strings.map((row, index) =>
      index === 0 ? { ...row, ...changes } : row,
    );
    const subpath = `${getFirstStringPath(signable)}?field=${fieldName}`;
    return app.openReport({ ...signable, strings }, subpath);
  };
}

export const STRING_STATES: ScreenState[] = [
  { name: 'string-empty', open: openSample('halfway', getLastStringPath), isLong: true },
  { name: 'string-filled', open: openSample('halfway', getFirstStringPath), isLong: true },
  { name: 'string-locked', open: openSample('completed', getLastStringPath), isLong: true },
  {
    name: 'string-long-names',
    open: openSample('longNames', (details) => `${getFirstStringPath(details)}?field=label`),
  },
  {
    name: 'string-invalid',
    open: openSample(
      'halfway',
      (details) => `${getFirstStringPath(details)}?field=vocV`,
      (app) => app.enterInvalidText('vocV', '1600'),
    ),
  },
  { name: 'string-hint-optimizer', open: openHint('vocV', { vocV: 11 }) },
  {
    name: 'string-hint-low-irradiance',
    open: openHint('vocV', { vocV: 405, irradianceWm2: 150, iscA: 2.1 }),
  },
  { name: 'string-hint-module-count', open: openHint('vocV', { vocV: 390 }) },
  {
    name: 'string-hint-below-peers',
    open: openSample('commercial', ({ strings }) => `/strings/${strings[1]?.id}?field=vocV`),
  },
  { name: 'string-hint-parallel', open: openHint('iscA', { iscA: 20 }) },
  {
    name: 'string-hint-test-voltage',
    open: openHint('insTestVoltageV', { insTestVoltageV: 250 }),
  },
  {
    name: 'dictation-empty',
    open: openSample('halfway', getLastStringPath, (app) => app.strings.enterDictation('')),
  },
  {
    name: 'dictation-recognised',
    isLong: true,
    open: openSample('halfway', getLastStringPath, (app) =>
      app.strings.enterDictation(app.t('dictation.exampleSentence')),
    ),
  },
  {
    name: 'dictation-replacing',
    open: openSample('halfway', getFirstStringPath, (app) =>
      app.strings.enterDictation('428 V, 9.9 A, 17'),
    ),
  },
  {
    name: 'dictation-discard-confirmation',
    open: openSample('halfway', getLastStringPath, async (app) => {
      await app.strings.enterDictation('428 V');
      await app.tapButton(app.t('common.close'));
    }),
  },
];
