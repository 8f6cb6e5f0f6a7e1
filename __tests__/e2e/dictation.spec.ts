import { buildChecklist, buildSignableReport, buildUnmeasuredString } from '@/test/builders';

import { expect, test } from './support/fixtures';

/** Delivers `sentence` word by word to whatever has focus, as a keyboard's dictation does. */
async function expectUninterruptedDictation(input, sentence) {
  await expect(input).toBeFocused();
  const counter = await input.evaluateHandle((element) => {
    const state = { blurCount: 0 };
    element.addEventListener('blur', () => state.blurCount++);
    return state;
  });

  for (const fragment of sentence.split(/(?= )/)) await input.page().keyboard.insertText(fragment);

  await expect(input.page().getByText('Saving', { exact: true })).toBeHidden();
  await expect(input).toBeFocused();
  await expect(input).toHaveValue(sentence);
  expect(await counter.evaluate(({ blurCount }) => blurCount)).toBe(0);
}

test('a number field keeps focus and every character of a spoken number', async ({ app }) => {
  await app.openReport(buildSignableReport(), '/strings/string-1');

  await app.tapButton('Dictate: Voc measured');

  await expectUninterruptedDictation(
    app.getField('vocV'),
    'three hundred seventy six point five volts',
  );
});

test('a note in the checklist keeps focus and every character', async ({ app }) => {
  await app.openReport(buildSignableReport(), '/visual-inspection');

  await app.checklist.setVerdict(buildChecklist()[1].text, 'fail');

  await expectUninterruptedDictation(
    app.getField('note'),
    'Two mid clamps in the upper row are loose, and the end clamp beside the chimney is missing.',
  );
});

test('the dictation sheet keeps focus and every character', async ({ app }) => {
  const details = buildSignableReport({ strings: [buildUnmeasuredString()] });
  await app.openReport(details, '/strings/string-1');

  await app.tapButton('Dictate');

  await expectUninterruptedDictation(
    app.strings.getDictationInput(),
    app.t('dictation.exampleSentence'),
  );
});

test('"Dictate" on the remarks continues at the end of the text', async ({ app, page }) => {
  await app.openReport(buildSignableReport({ report: { remarks: 'Roof is dry.' } }), '/result');
  const remarks = app.getField('remarks');
  await remarks.press('Home');

  await app.tapButton('Dictate');
  await expect(remarks).toBeFocused();
  await page.keyboard.insertText(' Ladder removed.');

  await expect(remarks).toHaveValue('Roof is dry. Ladder removed.');
});

test('the sheet of a new check item keeps focus and every character', async ({ app }) => {
  await app.openReport(buildSignableReport(), '/visual-inspection');

  await app.checklist.openCustomItemSheet();

  await expectUninterruptedDictation(app.getField('itemText'), 'Battery room is ventilated');
});
