import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { TextInput, View } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getThumbnailPath } from '@/domain/filePaths';
import {
  buildChecklist,
  buildNewReport,
  buildPhoto,
  buildSignableReport,
  buildString,
} from '@/test/builders';
import { openReport, renderApp, restartApp } from '@/test/renderApp';
import { buildFurtherReport, buildPhotoWithPath, buildRows } from '@/test/storageBuilders';
import { storeReport } from '@/test/storeReport';
import { chooseOption, pressButton, typeText, waitForApp, withinCard } from '@/test/userActions';

/** Runs `action`, and returns the props of each render of the native `component` during it. */
async function recordRenders(component, action) {
  const render = jest.spyOn(component.prototype, 'render');
  try {
    await action();
    return render.mock.contexts.map(({ props }) => props);
  } finally {
    render.mockRestore();
  }
}

function listDistinctValues(renderedProps, propName) {
  return [...new Set(renderedProps.map((props) => props[propName]))];
}

test('start-up runs the same statements for 2 and for 60 reports', async () => {
  async function storeReports(phone, reportCount) {
    for (let index = 0; index < reportCount; index++) {
      await storeReport(phone, buildFurtherReport(phone));
    }
  }
  const phone = await renderApp({ preparePhone: (newPhone) => storeReports(newPhone, 2) });
  const expectedStatements = phone.statementLog.splice(0);

  await storeReports(phone, 58);
  await restartApp(phone);

  expect(screen.getAllByRole('button', { name: 'No customer yet' }).length).toBeGreaterThan(2);
  expect(phone.statementLog).toEqual(expectedStatements);
});

describe.each([2, 500])('a keystroke in a report of %i strings', (stringCount) => {
  async function openStringForm() {
    const strings = buildRows(stringCount, 'string', buildString);
    const phone = await openReport('strings/string-1', buildSignableReport({ strings }));
    await pressButton('10 modules');
    await typeText('Voc measured', '37');
    return phone;
  }

  test('makes 1 write', async () => {
    const phone = await openStringForm();
    phone.statementLog.length = 0;

    await typeText('Voc measured', '375');

    expect(phone.statementLog).toEqual([expect.stringMatching(/^UPDATE/)]);
  });

  test('re-renders no other field', async () => {
    await openStringForm();

    const renders = await recordRenders(TextInput, () => typeText('Voc measured', '375'));

    expect(listDistinctValues(renders, 'aria-label')).toEqual(['Voc measured']);
  });
});

describe('a verdict tap', () => {
  const itemText = buildChecklist()[1].text;
  const details = buildNewReport({ photos: [buildPhoto()] });

  test('makes 1 write', async () => {
    const phone = await openReport('visual-inspection', details);
    phone.statementLog.length = 0;

    await chooseOption('Pass', withinCard(itemText));

    expect(phone.statementLog).toEqual([expect.stringMatching(/^UPDATE/)]);
  });

  test('re-renders 1 row', async () => {
    await openReport('visual-inspection', details);

    const renders = await recordRenders(View, () => chooseOption('Pass', withinCard(itemText)));

    const rowRenders = renders.filter(({ role }) => role === 'group');
    expect(listDistinctValues(rowRenders, 'aria-labelledby')).toEqual([
      screen.getByText(itemText).props.id,
    ]);
  });
});

test('the checklist shows thumbnail files, never full photos', async () => {
  const photos = buildRows(3, 'photo', buildPhotoWithPath);
  const phone = await openReport('visual-inspection', buildNewReport({ photos }));

  const shownUris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);

  expect(shownUris).toEqual(photos.map(({ fileUri }) => phone.getUri(getThumbnailPath(fileUri))));
});

test('a signature stroke causes no render until it ends', async () => {
  await openReport('signatures', buildSignableReport());
  const { handlers } = getByGestureTestId('signature-inspector');
  act(() => handlers.onBegin({ x: 0, y: 60 }));

  // One `act` per point, since React would batch the updates of a single one into one render.
  const renders = await recordRenders(View, async () => {
    for (let x = 1; x <= 200; x++) await act(async () => handlers.onUpdate({ x, y: 60 }));
  });
  expect(renders).toHaveLength(0);

  act(() => handlers.onFinalize({}));
  await waitForApp();
  expect(withinCard('Inspector').queryByText('Sign with your finger')).toBeNull();
});
