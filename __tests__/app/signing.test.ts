import { screen } from '@testing-library/react-native';

import { buildChecklist, buildSignableReport, buildSignature, buildString } from '@/test/builders';
import { getFocusedLabel } from '@/test/fakes/nativeViews';
import { loadStoredReport, openReport } from '@/test/renderApp';
import {
  chooseOption,
  drawStroke,
  listInputs,
  pressButton,
  signAs,
  typeText,
  withinCard,
  withinDialog,
} from '@/test/userActions';

const LAST_ITEM = buildChecklist().at(-1);

function buildFlaggedReport(report = {}) {
  return buildSignableReport({ strings: [buildString({ vocV: 340 })], report });
}

describe('links', () => {
  test('a string defect opens its field', async () => {
    await openReport('result', buildFlaggedReport({ result: 'failed' }));

    await pressButton('String 1.1.1: Voc 9.6 % below expected');

    expect(getFocusedLabel()).toBe('Voc measured');
  });

  test('a failed item opens the checklist at that item', async () => {
    const checklistItems = buildChecklist({ [LAST_ITEM.id]: { verdict: 'fail' } });
    await openReport('result', buildSignableReport({ checklistItems }));

    await pressButton(`Failed: ${LAST_ITEM.text}`);

    expect(withinCard(LAST_ITEM.text).getByRole('radio', { name: 'Fail' })).toBeChecked();
  });

  test('a signing blocker opens its item, and a verdict there unblocks signing', async () => {
    const checklistItems = buildChecklist({ [LAST_ITEM.id]: { verdict: 'unset' } });
    await openReport('signatures', buildSignableReport({ checklistItems }));

    await pressButton(LAST_ITEM.text);
    await chooseOption('Pass', withinCard(LAST_ITEM.text));
    await pressButton('Back');

    expect(screen.getAllByRole('img', { name: /^Signature pad/ })).toHaveLength(2);
  });
});

describe('"Passed" despite a defect', () => {
  async function choosePassed() {
    const phone = await openReport('result', buildFlaggedReport({ result: 'none' }));
    await chooseOption('Passed');
    return phone;
  }

  async function confirmPassedAndAddDefect() {
    await choosePassed();
    await pressButton('Confirm “Passed”');
    await pressButton(/^String 1\.1\.1: Voc/);
    await chooseOption('No, reversed');
    await pressButton('Back');
    await pressButton('Next: Signatures');
  }

  test('is not stored when the question is cancelled', async () => {
    const phone = await choosePassed();

    await pressButton('Cancel', withinDialog('Pass despite 1 defect?'));

    expect((await loadStoredReport(phone)).report.result).toBe('none');
  });

  test('is noted in the summary that the customer reads', async () => {
    await choosePassed();

    await pressButton('Confirm “Passed”');
    await pressButton('Next: Signatures');

    const summary = withinCard('What you are signing');
    expect(summary.getByText(/confirmed the result “Passed” despite 1 defect/)).toBeOnTheScreen();
  });

  test('blocks signing after a new defect', async () => {
    await confirmPassedAndAddDefect();

    const blockers = withinCard('Not ready to sign');
    expect(blockers.getByText('Confirm “Passed” despite the defects')).toBeOnTheScreen();
  });

  test('can be signed once the new defect is confirmed too', async () => {
    await confirmPassedAndAddDefect();

    await pressButton('Go to the first open point');
    await pressButton('Confirm');
    await pressButton('Confirm “Passed”', withinDialog('Pass despite 2 defects?'));
    await pressButton('Next: Signatures');
    await signAs('inspector');

    expect(screen.getByText('Inspector: Daniel Roth')).toBeOnTheScreen();
  });
});

test('the suggested next inspection is four years later', async () => {
  const phone = await openReport('result', buildSignableReport());

  await pressButton(/^In four years/);

  expect((await loadStoredReport(phone)).report.nextInspectionDate).toBe('2031-01-08');
});

test('the summary of a report without defects says so', async () => {
  await openReport('signatures', buildSignableReport());

  expect(withinCard('What you are signing').getByText('No defects recorded.')).toBeOnTheScreen();
});

describe('a signature', () => {
  test('needs a stroke', async () => {
    const phone = await openReport('signatures', buildSignableReport());

    await pressButton('Confirm', withinCard('Inspector'));

    expect(screen.getByRole('alert', { name: 'Sign in the box above' })).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).signatures).toEqual([]);
  });

  test('needs a printed name', async () => {
    const phone = await openReport('signatures', buildSignableReport());

    await typeText('Printed name', ' ', withinCard('Inspector'));
    await signAs('inspector');

    expect(screen.getByRole('alert', { name: /^Enter the name/ })).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).signatures).toEqual([]);
  });

  test('loses its unconfirmed stroke when another screen opens', async () => {
    await openReport('signatures', buildFlaggedReport({ result: 'failed' }));
    await drawStroke('inspector');

    await pressButton(/^String 1\.1\.1: Voc/);
    await pressButton('Back');
    await pressButton('Confirm', withinCard('Inspector'));

    expect(screen.getByRole('alert', { name: 'Sign in the box above' })).toBeOnTheScreen();
  });

  test('loses its stroke on Clear', async () => {
    await openReport('signatures', buildSignableReport());
    await drawStroke('inspector');

    await pressButton('Clear', withinCard('Inspector'));
    await pressButton('Confirm', withinCard('Inspector'));

    expect(screen.getByRole('alert', { name: 'Sign in the box above' })).toBeOnTheScreen();
  });
});

describe('the first signature', () => {
  const signedOnce = buildSignableReport({ signatures: [buildSignature('inspector')] });

  test('locks the fields while the status stays Draft', async () => {
    await openReport('', buildSignableReport());
    await pressButton('Continue: Signatures');

    await signAs('inspector');
    await pressButton('Back');
    expect(screen.getByText(/^Draft · /)).toBeOnTheScreen();

    await pressButton('System data');
    expect(screen.getByText('Locked by the first signature')).toBeOnTheScreen();
    expect(listInputs()).toHaveLength(0);
  });

  test('stays when the question before editing is cancelled', async () => {
    const phone = await openReport('system-data', signedOnce);

    await pressButton('Edit');
    await pressButton('Cancel', withinDialog('Remove the signature?'));

    expect((await loadStoredReport(phone)).signatures).toHaveLength(1);
  });

  test('is removed for editing after a confirmation', async () => {
    const phone = await openReport('system-data', signedOnce);

    await pressButton('Edit');
    await pressButton('Remove and edit');
    await typeText('City', 'Emmendingen');

    expect(await loadStoredReport(phone)).toMatchObject({
      report: { siteCity: 'Emmendingen' },
      signatures: [],
    });
  });
});
