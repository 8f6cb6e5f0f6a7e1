import { screen } from '@testing-library/react-native';

import { buildSignableReport } from '@/test/builders';
import { getCurrentUrl, getReportUrl, openReport } from '@/test/renderApp';
import { getInput, pressAndroidBack, pressButton, typeText } from '@/test/userActions';

describe('the back button', () => {
  test.each([
    ['the menu sheet', '', 'More actions for Katrin Berger', 'Katrin Berger'],
    ['the setup sheet', 'measurements', 'Set up strings', 'Modules per string'],
    ['the dictation sheet', 'strings/string-1', 'Dictate', 'Dictate readings'],
    ['a dialog', 'strings/string-1', 'Delete string', 'Delete this string?'],
  ])('closes %s and stays on the screen', async (_title, path, buttonName, label) => {
    await openReport(path, buildSignableReport());
    await pressButton(buttonName);
    expect(screen.getByLabelText(label)).toBeOnTheScreen();

    await pressAndroidBack();

    expect(screen.queryByLabelText(label)).toBeNull();
    expect(getCurrentUrl()).toBe(getReportUrl(path));
  });

  test('asks before it discards readings, and then closes only that question', async () => {
    await openReport('strings/string-1', buildSignableReport());
    await pressButton('Dictate');
    await typeText('Readings', 'voltage 340');

    await pressAndroidBack();
    expect(screen.getByLabelText('Discard these readings?')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(screen.queryByLabelText('Discard these readings?')).toBeNull();
    expect(getInput('Readings')).toHaveDisplayValue('voltage 340');
  });
});
