import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';

import { createReport } from '@/domain/editing/createReport';
import {
  buildCompletedReport,
  buildInverter,
  buildModuleSpec,
  buildProfile,
  buildSignableReport,
  buildString,
  GERMAN_LOCALE,
  REPORT_ID,
} from '@/test/builders';
import { getFocusedLabel } from '@/test/fakes/nativeViews';
import {
  getCurrentUrl,
  getReportUrl,
  loadStoredReport,
  openReport,
  renderApp,
  restartApp,
} from '@/test/renderApp';
import { chooseOption, pressButton, typeText, withinCard } from '@/test/userActions';

function buildSecondReport() {
  const options = { now: new Date(2027, 0, 9), language: 'en', instrument: buildProfile() };
  const details = createReport({ ...options, generateId: () => randomUUID() });
  return { ...details, report: { ...details.report, customerName: 'Müller', siteCity: 'Köln' } };
}

describe('search', () => {
  async function searchFor(query) {
    await renderApp({ reports: [buildSignableReport(), buildSecondReport()] });
    await typeText('Search customer or site', query);
  }

  test.each(['mueller', 'KOLN'])('"%s" finds only the report of Müller in Köln', async (query) => {
    await searchFor(query);

    expect(screen.getByRole('button', { name: 'Müller' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Katrin Berger' })).toBeNull();
  });

  test('a search without a match offers all reports', async () => {
    await searchFor('Hamburg');
    expect(screen.getByRole('heading', { name: 'No matching report' })).toBeOnTheScreen();

    await pressButton('Show all reports');

    expect(screen.getAllByRole('button', { name: /^More actions/ })).toHaveLength(2);
  });
});

test('a duplicate opens as a draft with the system data alone', async () => {
  await renderApp({ reports: [buildCompletedReport()] });

  await pressButton('More actions for Katrin Berger');
  await pressButton('Duplicate');

  expect(getCurrentUrl()).not.toContain(REPORT_ID);
  expect(screen.getByRole('button', { name: 'System data' })).toHaveTextContent(/Complete/);
  for (const name of ['Visual inspection', 'Measurements', 'Result & remarks', 'Signatures']) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(/Not started/);
  }
});

test('cancelling the deletion keeps the report', async () => {
  const phone = await renderApp({ reports: [buildSignableReport()] });

  await pressButton('More actions for Katrin Berger');
  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await loadStoredReport(phone)).not.toBeNull();
});

describe('overview', () => {
  test('a step shows its state and missing count', async () => {
    await openReport('', buildSignableReport({ report: { siteCity: '', sitePostcode: '' } }));

    const tile = screen.getByRole('button', { name: /2 fields missing/ });
    expect(tile).toHaveTextContent(/System data.*In progress/);
  });

  test('the date does not break across lines', async () => {
    await openReport('', buildSignableReport());

    expect(
      screen.getByText(/8\u00A0Jan\u00A02027/, { normalizer: (text) => text }),
    ).toBeOnTheScreen();
  });

  test('Continue opens the first incomplete step', async () => {
    await openReport('', buildSignableReport({ strings: [], report: { result: 'none' } }));

    await pressButton('Continue: Measurements');

    expect(getCurrentUrl()).toBe(getReportUrl('measurements'));
  });

  test('Next leads through the steps in order', async () => {
    await openReport('system-data', buildSignableReport());

    for (const title of ['Visual inspection', 'Measurements', 'Result & remarks', 'Signatures']) {
      await pressButton(`Next: ${title}`);
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    }
  });

  test.each([
    ['City', { report: { siteCity: '' } }],
    ['Isc STC', { moduleSpecs: [buildModuleSpec({ iscStcA: null })] }],
    ['Serial number', { inverters: [buildInverter({ serial: '' })] }],
    ['Voc measured', { strings: [buildString({ vocV: null })] }],
  ])('the link to the missing field "%s" focuses it', async (label, overrides) => {
    await openReport('', buildSignableReport(overrides));

    await pressButton(label, withinCard('Still missing'));

    expect(getFocusedLabel()).toBe(label);
  });
});

describe('settings', () => {
  test('the app follows the language of the phone', async () => {
    await renderApp({ url: '/settings', deviceLocale: GERMAN_LOCALE });

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('a chosen language overrides that of the phone, also after a restart', async () => {
    const phone = await renderApp({ url: '/settings' });

    await chooseOption('Deutsch');
    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();

    await restartApp(phone, '/settings');
    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('a picked logo is still there after a restart', async () => {
    const phone = await renderApp({ url: '/settings' });

    await pressButton('Company logo');
    await restartApp(phone, '/settings');

    expect(screen.getByText('Printed on every report')).toBeOnTheScreen();
  });
});
