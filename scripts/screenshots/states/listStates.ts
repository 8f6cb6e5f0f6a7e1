import type { App } from '../../preview/pages/App';
import type { Samples } from '../buildSamples';
import type { ScreenState } from '../types';

async function openFilledList(app: App, { completed, commercial, empty, longNames }: Samples) {
  await app.storeData({ reports: [longNames, completed, commercial, empty] });
  await app.openPath('/');
}

async function openReportMenu(app: App, samples: Samples) {
  await openFilledList(app, samples);
  await app.tapButton(app.t('reports.menu', { name: samples.completed.report.customerName }));
}

export const LIST_STATES: ScreenState[] = [
  { name: 'list-empty', open: (app) => app.openPath('/') },
  { name: 'list-filled', open: openFilledList, isLong: true },
  {
    name: 'list-no-match',
    async open(app, samples) {
      await openFilledList(app, samples);
      await app.reportList.searchReports('Hamburg');
    },
  },
  {
    name: 'list-swipe-actions',
    async open(app, samples) {
      await openFilledList(app, samples);
      await app.reportList.swipeCard(samples.completed.report.customerName);
    },
  },
  { name: 'list-menu', open: openReportMenu },
  {
    name: 'list-delete-confirmation',
    async open(app, samples) {
      await openReportMenu(app, samples);
      await app.tapButton(app.t('common.delete'));
    },
  },
  { name: 'settings-empty', open: (app) => app.openPath('/settings'), isLong: true },
  {
    name: 'settings-filled',
    isLong: true,
    async open(app) {
      await app.storeData({ hasProfile: true });
      await app.openPath('/settings');
    },
  },
  {
    name: 'settings-profile-prompt',
    async open(app, { signable }) {
      await app.storeData({ reports: [signable] });
      await app.openPath(`/reports/${signable.report.id}/pdf`);
    },
  },
  { name: 'settings-profile-form', open: (app) => app.openPath('/profile') },
];
