import { getFirstStringPath, openSample } from '../openSample';
import type { ScreenState } from '../types';
import { CHECKLIST_STATES } from './checklistStates';
import { HANDOVER_STATES } from './handoverStates';
import { LIST_STATES } from './listStates';
import { MEASUREMENT_STATES } from './measurementStates';
import { STRING_STATES } from './stringStates';
import { SYSTEM_DATA_STATES } from './systemDataStates';

const TABLET_VIEWPORT = { width: 820, height: 1180 };

const OVERVIEW_STATES: ScreenState[] = [
  { name: 'overview-new', open: openSample('empty', ''), isLong: true },
  { name: 'overview-halfway', open: openSample('halfway', ''), isLong: true },
  {
    name: 'overview-completed',
    isLong: true,
    open: openSample('completed', '/pdf', async (app) => {
      await app.waitForPdf();
      await app.openPath(new URL('.', app.page.url()).pathname);
    }),
  },
  { name: 'overview-long-names', open: openSample('longNames', '') },
];

const ERROR_STATES: ScreenState[] = [
  {
    name: 'error-startup',
    async open(app) {
      await app.openPath('/');
      await app.setSwitches({ isDatabaseUnreadable: true });
      await app.openPath('/');
    },
  },
  {
    name: 'error-not-saved',
    open: openSample('empty', '/system-data', async (app) => {
      await app.setSwitches({ isStorageFull: true });
      await app.fillFields({ customerName: 'Katrin Berger' });
      await app.getText(app.t('save.banner.storage_full')).waitFor();
    }),
  },
  { name: 'error-not-found', open: (app) => app.openPath('/reports/deleted') },
];

const TABLET_STATES: ScreenState[] = [
  { name: 'tablet-overview', open: openSample('halfway', ''), viewport: TABLET_VIEWPORT },
  {
    name: 'tablet-string',
    open: openSample('halfway', getFirstStringPath),
    viewport: TABLET_VIEWPORT,
  },
];

export const ALL_STATES: ScreenState[] = [
  ...LIST_STATES,
  ...OVERVIEW_STATES,
  ...SYSTEM_DATA_STATES,
  ...CHECKLIST_STATES,
  ...MEASUREMENT_STATES,
  ...STRING_STATES,
  ...HANDOVER_STATES,
  ...ERROR_STATES,
  ...TABLET_STATES,
];
