import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

import {
  buildLocalization,
  buildSignableReport,
  buildString,
  buildUnmeasuredString,
  ENGLISH_LOCALE,
  GERMAN_LOCALE,
} from '@/test/builders';
import { getFocusedLabel } from '@/test/fakes/nativeViews';
import { loadStoredReport, openReport } from '@/test/renderApp';
import { getInput, pressButton, typeText, withinDialog } from '@/test/userActions';

const SENTENCE = 'voltage 340, current 8.1, irradiance 800, temperature 45';

async function dictateReadings(text, measurement = buildUnmeasuredString()) {
  const phone = await openReport(
    'strings/string-1',
    buildSignableReport({ strings: [measurement] }),
  );
  await pressButton('Dictate');
  phone.statementLog.length = 0;
  await typeText('Readings', text);
  return phone;
}

test('the sheet opens with its input focused', async () => {
  await openReport('strings/string-1', buildSignableReport());

  await pressButton('Dictate');

  expect(getFocusedLabel()).toBe('Readings');
});

test('each recognised value is listed with its live check', async () => {
  await dictateReadings(SENTENCE);

  expect(screen.getAllByRole('listitem')).toHaveLength(4);
  const vocRow = within(screen.getByRole('listitem', { name: 'Voc' }));
  expect(vocRow.getByLabelText('Flagged, −9.6 %')).toBeOnTheScreen();
});

test('nothing is stored before Apply', async () => {
  const phone = await dictateReadings(SENTENCE);

  expect(screen.getByRole('button', { name: 'Apply 4 values' })).toBeEnabled();
  expect(phone.statementLog).toEqual([]);
});

test('Apply stores all values in one write', async () => {
  const phone = await dictateReadings(SENTENCE);

  await pressButton('Apply 4 values');

  expect(phone.statementLog).toEqual([expect.stringMatching(/^UPDATE/)]);
  expect((await loadStoredReport(phone)).strings).toMatchObject([
    { vocV: 340, iscA: 8.1, irradianceWm2: 800, moduleTempC: 45 },
  ]);
});

test('applied values replace invalid text in the form', async () => {
  await openReport('strings/string-1', buildSignableReport());
  await typeText('Voc measured', '3760');

  await pressButton('Dictate');
  await typeText('Readings', 'voltage 376');
  await pressButton('Apply 1 value');

  expect(getInput('Voc measured')).toHaveDisplayValue('376');
});

test('only a value that differs from the stored one is marked as replacing it', async () => {
  await dictateReadings('voltage 371, current 8', buildString());

  expect(screen.getByText(/^Replaces/)).toHaveTextContent('Replaces 376 V');
});

test('unrecognised text is shown and not assigned', async () => {
  await dictateReadings('voltage 371, 612');

  expect(screen.getByText('Not recognised: 612')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(1);
});

test('the open sheet hides the form from screen readers', async () => {
  await dictateReadings(SENTENCE);

  const input = screen.getByLabelText('Voc measured', { includeHiddenElements: true });
  expect(isHiddenFromAccessibility(input)).toBe(true);
});

describe('closing the sheet', () => {
  test('hides it from screen readers while the question is open', async () => {
    await dictateReadings(SENTENCE);
    const input = getInput('Readings');

    await pressButton('Close');

    expect(isHiddenFromAccessibility(input)).toBe(true);
  });

  test('keeps the text when the user answers Keep', async () => {
    await dictateReadings(SENTENCE);

    await pressButton('Close');
    await pressButton('Keep', withinDialog('Discard these readings?'));

    expect(getInput('Readings')).toHaveDisplayValue(SENTENCE);
  });

  test('stores nothing when the user answers Discard', async () => {
    const phone = await dictateReadings(SENTENCE);

    await pressButton('Close');
    await pressButton('Discard', withinDialog('Discard these readings?'));

    expect(screen.queryByLabelText('Dictate readings')).toBeNull();
    expect(phone.statementLog).toEqual([]);
  });

  test('does not ask when nothing was recognised', async () => {
    await dictateReadings('hello');

    await pressButton('Close');

    expect(screen.queryByLabelText('Dictate readings')).toBeNull();
  });
});

test.each([
  ['English', ENGLISH_LOCALE],
  ['German', GERMAN_LOCALE],
])('the %s example sentence is recognised in full', async (_language, deviceLocale) => {
  const { t } = buildLocalization(deviceLocale);
  const sentence = t('dictation.exampleSentence');
  await openReport('strings/string-1', buildSignableReport(), { deviceLocale });
  await pressButton(t('dictation.action'));
  expect(screen.getByText(sentence, { exact: false })).toBeOnTheScreen();

  await typeText(t('dictation.readings'), sentence);

  expect(screen.getAllByRole('listitem')).toHaveLength(7);
  const unrecognizedPrefix = t('dictation.unrecognized', { fragments: '' });
  expect(screen.queryByText(unrecognizedPrefix, { exact: false })).toBeNull();
});
