import { screen } from '@testing-library/react-native';

import {
  buildChecklist,
  buildCompletedReport,
  buildNewReport,
  buildSignableReport,
  buildUnmeasuredString,
} from '@/test/builders';
import { loadStoredReport, openReport, renderApp } from '@/test/renderApp';
import { buildPhotoWithPath, buildRows, FINAL_FILE_FIELDS } from '@/test/storageBuilders';
import {
  chooseOption,
  listInputs,
  pressButton,
  signAs,
  typeText,
  withinCard,
  withinDialog,
} from '@/test/userActions';

const FIRST_ITEM_TEXT = buildChecklist()[0].text;

async function openUnmeasuredString() {
  const strings = [buildUnmeasuredString({ insTestVoltageV: 1000 })];
  await openReport('measurements', buildSignableReport({ strings }));
  await pressButton('String 1.1.1: Open');
}

test('acceptance check 1: a fresh install shows "No reports yet" and a create button', async () => {
  await renderApp({ profile: null });

  expect(screen.getByRole('heading', { name: 'No reports yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New report' })).toBeEnabled();
});

test('acceptance check 2: the PDF step prompts for a missing inspector profile', async () => {
  await renderApp({ profile: null });

  await pressButton('New report');
  await pressButton('PDF');

  expect(screen.getByText(/The PDF needs your inspector profile/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set up profile' })).toBeEnabled();
});

test('acceptance check 3: 20 modules of 400 W match 8.0 kWp and warn at 9.0 kWp', async () => {
  await openReport('system-data', buildNewReport());
  await pressButton('Add module type');
  await typeText('Pmax', '400');
  await typeText('Quantity', '20');
  await pressButton('Done');

  await typeText('Peak power', '8.0');
  expect(screen.getByText('The modules add up to 8.0 kWp.')).toBeOnTheScreen();

  await typeText('Peak power', '9.0');
  expect(screen.getByText(/8\.0 kWp, 11\.1 % less than entered/)).toBeOnTheScreen();
});

test('acceptance check 4: 340 V against the expected 376.0 V flags the string', async () => {
  await openUnmeasuredString();

  await typeText('Module temperature', '45');
  expect(withinCard('Open-circuit voltage').getByText('376.0 V')).toBeOnTheScreen();

  await typeText('Voc measured', '340');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'String 1.1.1: Flagged' })).toBeOnTheScreen();
});

test('acceptance check 5: 300 W/m² is too low for the Isc comparison', async () => {
  await openUnmeasuredString();

  await typeText('Irradiance', '300');

  const card = withinCard('Short-circuit current');
  expect(card.getByText('Irradiance too low for comparison')).toBeOnTheScreen();
});

test('acceptance check 6: 0.8 MΩ at 500 V flags the string', async () => {
  await openUnmeasuredString();

  await chooseOption('500 V');
  await typeText('+ to earth', '0.8');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'String 1.1.1: Flagged' })).toBeOnTheScreen();
});

test('acceptance check 7: a denied camera shows an explanation and a settings button', async () => {
  const { camera } = (await openReport('visual-inspection', buildNewReport())).services;
  camera.permission = 'denied';

  await pressButton('Add a photo', withinCard(FIRST_ITEM_TEXT));
  expect(screen.getByText(/Helioproof needs the camera/)).toBeOnTheScreen();

  await pressButton('Open settings');
  expect(camera.openSettings).toHaveBeenCalledTimes(1);
});

test('acceptance check 8: one unset check item blocks signing and is named', async () => {
  const checklistItems = buildChecklist({ 'item-1': { verdict: 'unset' } });
  await openReport('', buildSignableReport({ checklistItems }));

  await pressButton('Signatures');

  expect(withinCard('Not ready to sign').getByText(FIRST_ITEM_TEXT)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /Signature pad/ })).toBeNull();
});

describe('after both signatures', () => {
  async function signReport() {
    const phone = await openReport('', buildSignableReport());
    await pressButton('Continue: Signatures');
    await signAs('inspector');
    await signAs('customer');
    return phone;
  }

  test('acceptance check 9: the report is Completed and its fields are read-only', async () => {
    await signReport();

    await pressButton('Back');
    expect(screen.getByText(/^Completed · Initial inspection/)).toBeOnTheScreen();

    await pressButton('System data');
    expect(screen.getByText('Lindenstraße 14')).toBeOnTheScreen();
    expect(listInputs()).toHaveLength(0);
  });

  test('acceptance check 9: the PDF has both signatures and no watermark', async () => {
    const phone = await signReport();

    const { report, signatures } = await loadStoredReport(phone);
    const pdf = phone.storedFiles.get(report.pdfUri);
    expect(pdf).toContain(signatures[0].svgPath);
    expect(pdf).toContain(signatures[1].svgPath);
    expect(pdf).not.toContain('DRAFT');
  });
});

test('acceptance check 10: reopening removes the signatures and returns to Draft', async () => {
  const phone = await openReport('pdf', buildCompletedReport({ report: FINAL_FILE_FIELDS }));

  await pressButton('Reopen for editing');
  await pressButton('Reopen', withinDialog('Reopen for editing?'));

  expect(screen.getByText(/^Draft · Initial inspection/)).toBeOnTheScreen();
  expect(await loadStoredReport(phone)).toMatchObject({
    report: { status: 'draft', pdfUri: null },
    signatures: [],
  });
});

test('acceptance check 11: deleting a report removes it and its 3 photo files', async () => {
  const photos = buildRows(3, 'photo', buildPhotoWithPath);
  const phone = await renderApp({ reports: [buildSignableReport({ photos })] });
  expect(phone.listStoredFiles()).toEqual(expect.arrayContaining(photos.map((row) => row.fileUri)));

  await pressButton('More actions for Katrin Berger');
  await pressButton('Delete');
  await pressButton('Delete', withinDialog('Delete this report?'));

  expect(screen.getByRole('heading', { name: 'No reports yet' })).toBeOnTheScreen();
  expect(phone.listStoredFiles()).toEqual([]);
});
