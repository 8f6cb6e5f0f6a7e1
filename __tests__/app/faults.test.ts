import { screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';

import { listReports } from '@/storage/reports/queries';
import { buildNewReport, buildPhoto, buildSignableReport } from '@/test/builders';
import {
  getReportUrl,
  loadStoredReport,
  openReport,
  renderApp,
  restartApp,
} from '@/test/renderApp';
import {
  changeText,
  doubleTapButton,
  drawStroke,
  getInput,
  leaveField,
  pressButton,
  typeText,
  waitForApp,
  withinCard,
  withinDialog,
} from '@/test/userActions';

describe('with a full storage', () => {
  async function editCity() {
    const phone = await openReport('system-data', buildSignableReport());
    phone.setStorageFull(true);
    await typeText('City', 'Emmendingen');
    await leaveField();
    return phone;
  }

  test('a photo is refused with the reason', async () => {
    const phone = await openReport('camera/item-1', buildNewReport());
    phone.setStorageFull(true);

    await pressButton('Take photo');

    const dialog = withinDialog('Not enough storage – photo not saved');
    expect(dialog.getByText(/^Free up some space/)).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).photos).toEqual([]);
  });

  test('an edit shows "Not saved" and stays on screen', async () => {
    await editCity();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(getInput('City')).toHaveDisplayValue('Emmendingen');
  });

  test('an edit is stored on Retry and present after a restart', async () => {
    const phone = await editCity();
    phone.setStorageFull(false);

    await pressButton('Retry');
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    await restartApp(phone, getReportUrl('system-data'));
    expect(getInput('City')).toHaveDisplayValue('Emmendingen');
  });
});

describe('at start-up', () => {
  const reports = [buildSignableReport({ photos: [buildPhoto()] })];

  test('a corrupt database shows an error and deletes nothing', async () => {
    const corruptBytes = new Uint8Array(4096).fill(7);
    const phone = await renderApp({
      reports,
      preparePhone: ({ writeDatabaseFile }) => writeDatabaseFile(corruptBytes.slice()),
    });

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Reports could not be opened' })).toBeOnTheScreen();
    expect(phone.readDatabaseFile()).toEqual(corruptBytes);
    expect(phone.listStoredFiles()).toContain(buildPhoto().fileUri);
  });

  test('a database that fails to open once opens on Retry', async () => {
    await renderApp({ reports, preparePhone: (phone) => phone.failAtOperation(1) });

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Katrin Berger' })).toBeOnTheScreen();
  });

  test('a newer database asks for an update and deletes nothing', async () => {
    const phone = await renderApp({
      reports,
      preparePhone: ({ sqlExecutor }) => sqlExecutor.executeScript('PRAGMA user_version = 99'),
    });

    expect(screen.getByRole('heading', { name: 'Update Helioproof' })).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).photos).toHaveLength(1);
    expect(phone.listStoredFiles()).toContain(buildPhoto().fileUri);
  });

  test('a corrupt profile is kept when the user continues with an empty one', async () => {
    const corruptProfile = '{"name": "Dan';
    const phone = await renderApp({
      reports,
      preparePhone: ({ storedValues }) => storedValues.set('profile', corruptProfile),
    });
    expect(screen.getByRole('heading', { name: 'Profile could not be read' })).toBeOnTheScreen();

    await pressButton('Continue with an empty profile');

    expect(screen.getByRole('button', { name: 'Katrin Berger' })).toBeOnTheScreen();
    expect([...phone.storedValues.values()]).toContain(corruptProfile);
  });
});

describe('a double tap', () => {
  test('creates one report', async () => {
    const phone = await renderApp();

    await doubleTapButton('New report');

    expect(await listReports(phone.sqlExecutor)).toHaveLength(1);
  });

  test.each(['measurements', 'strings/string-1'])('in %s adds one string', async (path) => {
    const phone = await openReport(path, buildSignableReport());

    await doubleTapButton('Add string');

    expect((await loadStoredReport(phone)).strings).toHaveLength(2);
  });

  test('takes one photo', async () => {
    const phone = await openReport('camera/item-1', buildNewReport());

    await doubleTapButton('Take photo');

    expect((await loadStoredReport(phone)).photos).toHaveLength(1);
  });

  test('stores one signature and shows no error', async () => {
    const phone = await openReport('signatures', buildSignableReport());
    await drawStroke('inspector');

    await doubleTapButton('Confirm', withinCard('Inspector'));

    expect((await loadStoredReport(phone)).signatures).toHaveLength(1);
    expect(screen.queryByText('Signature not saved')).toBeNull();
  });
});

test('leaving a screen mid-typing keeps the last character', async () => {
  const phone = await openReport('system-data', buildNewReport());
  const resumeWrites = phone.delayWrites();

  changeText('Customer name', 'Berge');
  changeText('Customer name', 'Berger');
  await pressButton('Back');
  resumeWrites();
  await waitForApp();

  expect(screen.getByRole('button', { name: 'Berger' })).toBeOnTheScreen();
  expect((await loadStoredReport(phone)).report.customerName).toBe('Berger');
});

test('a link to a deleted report shows "Not found" with a way back', async () => {
  await renderApp({ reports: [buildSignableReport()] });
  await pressButton('Katrin Berger');
  await pressButton('More actions for Katrin Berger');
  await pressButton('Delete');
  await pressButton('Delete', withinDialog('Delete this report?'));

  testRouter.push(getReportUrl('system-data'));
  await waitForApp();
  expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();

  await pressButton('Back to the reports');
  expect(screen.getByRole('heading', { name: 'No reports yet' })).toBeOnTheScreen();
});

test('a screen that throws offers the way back to the reports', async () => {
  const error = new Error('Viewer failed to render');
  // React logs every error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await openReport('pdf', buildSignableReport(), {
    preparePhone: ({ services }) => {
      services.HtmlViewer = () => {
        throw error;
      };
    },
  });
  const loggedCalls = [...logError.mock.calls];
  logError.mockRestore();
  expect(loggedCalls).toEqual([expect.arrayContaining([error])]);
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();

  await pressButton('Back to the reports');

  expect(screen.getByRole('button', { name: 'Katrin Berger' })).toBeOnTheScreen();
});
