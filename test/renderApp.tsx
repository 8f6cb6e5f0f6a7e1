import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/startup/AppProviders';
import { selectReportDetails } from '@/storage/reports/queries';

import { buildProfile, ENGLISH_LOCALE, REPORT_ID } from './builders';
import { createFakePhone, type FakePhone } from './fakes/createFakePhone';
import { simulateNativeViews } from './fakes/nativeViews';
import { storeProfile, storeReport } from './storeReport';
import { waitForApp } from './userActions';

simulateNativeViews();

let app: ReturnType<typeof renderRouter>;

/**
 * Starts the app at `url` on a new fake phone, and returns that phone. `profile: null` stores no
 * profile. `preparePhone` runs after the data is stored and before the start.
 */
export async function renderApp({
  url = '/',
  reports = [],
  profile = buildProfile(),
  deviceLocale = ENGLISH_LOCALE,
  preparePhone = (_phone: FakePhone): unknown => undefined,
} = {}) {
  const phone = createFakePhone(deviceLocale);
  for (const details of reports) await storeReport(phone, details);
  if (profile) await storeProfile(phone, profile);
  await preparePhone(phone);
  await launchApp(phone, url);
  return phone;
}

/** Starts the app on the screen at `path` of the stored report `details`. */
export function openReport(path: string, details, options = {}) {
  return renderApp({ url: getReportUrl(path), reports: [details], ...options });
}

/** Discards all memory and starts the app on the same data. */
export async function restartApp(phone: FakePhone, url = '/') {
  await app.unmountAsync();
  phone.restart();
  await launchApp(phone, url);
}

export function getReportUrl(path = '') {
  return path === '' ? `/reports/${REPORT_ID}` : `/reports/${REPORT_ID}/${path}`;
}

export function getCurrentUrl() {
  return app.getPathnameWithParams();
}

/** Reads the database directly, past the app's cache and the phone's logs and faults. */
export function loadStoredReport(phone: FakePhone, reportId = REPORT_ID) {
  return selectReportDetails(phone.sqlExecutor, reportId);
}

async function launchApp(phone: FakePhone, url: string) {
  app = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders createServices={() => phone.services}>{children}</AppProviders>
    ),
  });
  // Once for the storage to open, and once for the first screen to load.
  await waitForApp();
  await waitForApp();
}
