import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildChecklist,
  buildNewReport,
  buildPhoto,
  buildSignableReport,
  buildString,
} from '@/test/builders';
import { getFocusedLabel } from '@/test/fakes/nativeViews';
import { getReportUrl, loadStoredReport, openReport, renderApp } from '@/test/renderApp';
import { buildCustomItem } from '@/test/storageBuilders';
import {
  getInput,
  leaveField,
  listInputs,
  pressButton,
  typeText,
  waitForApp,
} from '@/test/userActions';

const HINT = 'Use the keyboard microphone or type';

function openString(readings = {}) {
  return openReport('strings/string-1', buildSignableReport({ strings: [buildString(readings)] }));
}

describe('every input has a microphone button', () => {
  const details = buildSignableReport({
    checklistItems: [...buildChecklist({ 'item-1': { verdict: 'fail' } }), buildCustomItem()],
    photos: [buildPhoto()],
    report: { result: 'failed' },
  });

  test.each(
    [
      ['the report list', '/'],
      ['the settings', '/settings'],
      ['the profile', '/profile'],
      ['the system data', getReportUrl('system-data')],
      ['a module type', getReportUrl('modules/module-1')],
      ['an inverter', getReportUrl('inverters/inverter-1')],
      ['the checklist', getReportUrl('visual-inspection')],
      ['the custom item sheet', getReportUrl('visual-inspection'), 'Edit check item'],
      ['the photo viewer', getReportUrl('photos/photo-1')],
      ['the conditions', getReportUrl('conditions')],
      ['the string setup sheet', getReportUrl('measurements'), 'Set up strings'],
      ['the string form', getReportUrl('strings/string-1'), '10 modules'],
      ['the dictation sheet', getReportUrl('strings/string-1'), 'Dictate'],
      ['the result', getReportUrl('result')],
      ['the signatures', getReportUrl('signatures')],
    ].map(([title, url, buttonName]) => ({ title, url, buttonName })),
  )('in $title', async ({ url, buttonName }) => {
    await renderApp({ url, reports: [details] });
    if (buttonName) await pressButton(buttonName);

    const expectedNames = listInputs().map(({ props }) => `Dictate: ${props['aria-label']}`);
    const buttons = screen.getAllByRole('button', { name: /^Dictate: / });
    expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(expectedNames);
  });
});

describe('the microphone button', () => {
  test('focuses the field and shows the hint until blur', async () => {
    await openReport('system-data', buildNewReport());

    await pressButton('Dictate: City');
    expect(getFocusedLabel()).toBe('City');

    await typeText('City', 'Freiburg');
    expect(screen.getByText(HINT)).toBeOnTheScreen();

    await leaveField();
    expect(screen.queryByText(HINT)).toBeNull();
  });

  test('switches a focused number field to the text keyboard until blur', async () => {
    await openString();
    await typeText('Voc measured', '3');
    expect(getInput('Voc measured')).toHaveProp('keyboardType', 'decimal-pad');

    await pressButton('Dictate: Voc measured');
    expect(getInput('Voc measured')).toHaveProp('keyboardType', 'default');
    expect(getFocusedLabel()).toBe('Voc measured');

    await leaveField();
    expect(getInput('Voc measured')).toHaveProp('keyboardType', 'decimal-pad');
  });

  test('on the remarks continues at the end of the text', async () => {
    await openReport('result', buildSignableReport({ report: { remarks: 'All good.' } }));

    fireEvent.press(screen.getByRole('button', { name: 'Dictate' }));

    expect(getInput('Remarks')).toHaveProp('selection', { start: 9, end: 9 });
    await waitForApp();
    expect(getInput('Remarks').props.selection).toBeUndefined();
  });
});

describe('text that arrives in growing fragments during slow writes', () => {
  const details = buildSignableReport({
    checklistItems: buildChecklist({ 'item-1': { verdict: 'fail' } }),
  });
  const sentence = 'Cable \uFFFC tie broken near the ridge';
  const storedSentence = sentence.replace('\uFFFC', '');

  test.each([
    ['Remarks', 'result', sentence, ({ report }) => report.remarks, storedSentence],
    [
      'Note',
      'visual-inspection',
      sentence,
      (stored) => stored.checklistItems[0].note,
      storedSentence,
    ],
    [
      'Voc measured',
      'strings/string-1',
      'three hundred seventy point five',
      (stored) => stored.strings[0].vocV,
      370.5,
    ],
  ])(
    'keeps the input, the focus and every character in "%s"',
    async (label, path, text, selectValue, expectedValue) => {
      const phone = await openReport(path, details);
      await pressButton(`Dictate: ${label}`);
      const input = getInput(label);
      const words = text.split(' ');

      let resumeWrites = phone.delayWrites();
      for (let wordCount = 1; wordCount <= words.length; wordCount++) {
        const fragment = words.slice(0, wordCount).join(' ');
        fireEvent.changeText(input, fragment);
        // The write of an earlier fragment finishes only after this one has arrived.
        resumeWrites();
        resumeWrites = phone.delayWrites();
        await waitForApp();

        expect(getInput(label) === input).toBe(true);
        expect(input.props.value).toBe(fragment);
        expect(getFocusedLabel()).toBe(label);
      }
      resumeWrites();
      await waitForApp();

      expect(selectValue(await loadStoredReport(phone))).toBe(expectedValue);
    },
  );
});

describe('a number field', () => {
  test('shows what it understood of spoken text', async () => {
    await openString();

    await typeText('Voc measured', 'three hundred seventy-six point five volts');

    expect(screen.getByText('= 376.5 V')).toBeOnTheScreen();
  });

  test('is formatted on blur', async () => {
    await openString();

    await typeText('Voc measured', '376,5 Volt');
    await leaveField();

    expect(getInput('Voc measured')).toHaveDisplayValue('376.5');
  });

  test('stores null for 1600, not the 160 typed before it', async () => {
    const phone = await openString();

    for (const text of ['1', '16', '160', '1600']) await typeText('Voc measured', text);

    expect((await loadStoredReport(phone)).strings[0].vocV).toBeNull();
  });

  test('keeps invalid text on blur and says what to enter', async () => {
    await openString();

    await typeText('Voc measured', '1600');
    await leaveField();

    expect(getInput('Voc measured')).toHaveDisplayValue('1600');
    expect(screen.getByRole('alert', { name: /^Enter a value from 0 to 1500/ })).toBeOnTheScreen();
  });

  test('shows the error for "-" only after a pause', async () => {
    await openString();

    await typeText('Module temperature', '-');
    expect(screen.queryByRole('alert')).toBeNull();

    await waitForApp();
    expect(screen.getByRole('alert', { name: /^Enter a number/ })).toBeOnTheScreen();
  });
});
