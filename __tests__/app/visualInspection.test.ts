import { screen } from '@testing-library/react-native';

import { buildChecklist, buildNewReport, buildSignableReport } from '@/test/builders';
import { getFocusedLabel } from '@/test/fakes/nativeViews';
import { loadStoredReport, openReport } from '@/test/renderApp';
import { buildCustomItem, buildPhotoWithPath, buildRows } from '@/test/storageBuilders';
import {
  chooseOption,
  getInput,
  pressButton,
  pressElement,
  returnFromBackground,
  swipePhoto,
  typeText,
  withinCard,
  withinDialog,
} from '@/test/userActions';

const [FIRST_ITEM] = buildChecklist();
const LAST_ITEM = buildChecklist().at(-1);

describe('verdicts', () => {
  test('a verdict is stored and counted', async () => {
    const phone = await openReport('visual-inspection', buildNewReport());

    await chooseOption('Pass', withinCard(FIRST_ITEM.text));

    expect(screen.getByText('1 of 26 assessed, 0 failed')).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).checklistItems[0].verdict).toBe('pass');
  });

  test('a verdict gives haptic feedback', async () => {
    const phone = await openReport('visual-inspection', buildNewReport());

    await chooseOption('N/A', withinCard(FIRST_ITEM.text));

    expect(phone.services.haptics.signalSelection).toHaveBeenCalledTimes(1);
  });

  test('Fail opens the note with focus', async () => {
    await openReport('visual-inspection', buildNewReport());

    await chooseOption('Fail', withinCard(FIRST_ITEM.text));

    expect(getInput('Note', withinCard(FIRST_ITEM.text))).toBeOnTheScreen();
    expect(getFocusedLabel()).toBe('Note');
  });

  test('a group chip jumps to its group', async () => {
    await openReport('visual-inspection', buildNewReport());
    expect(screen.queryByText(LAST_ITEM.text)).toBeNull();

    await pressElement(screen.getByRole('tab', { name: /^Labelling/ }));

    expect(screen.getByText(LAST_ITEM.text)).toBeOnTheScreen();
  });
});

describe('custom items', () => {
  async function openCustomItem() {
    const checklistItems = [...buildChecklist(), buildCustomItem()];
    const phone = await openReport('visual-inspection', buildSignableReport({ checklistItems }));
    await pressButton('Edit check item');
    return phone;
  }

  test('a new item joins its group', async () => {
    const phone = await openReport('visual-inspection', buildNewReport());

    await pressElement(screen.getAllByRole('button', { name: 'Add check item' })[0]);
    await typeText('What is checked', 'Snow guard fitted');
    await pressButton('Done');

    expect(screen.getByText('Snow guard fitted')).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).checklistItems.at(-1)).toMatchObject({
      group: 'dc',
      text: 'Snow guard fitted',
    });
  });

  test('an item can be edited', async () => {
    const phone = await openCustomItem();

    await typeText('What is checked', 'Roof hooks sealed');
    await pressButton('Done');

    expect(screen.getByText('Roof hooks sealed')).toBeOnTheScreen();
    expect((await loadStoredReport(phone)).checklistItems.at(-1).text).toBe('Roof hooks sealed');
  });

  test('an item can be deleted', async () => {
    const phone = await openCustomItem();

    await pressButton('Delete');
    await pressButton('Delete', withinDialog('Delete this check item?'));

    expect(screen.queryByText('Roof hooks')).toBeNull();
    expect((await loadStoredReport(phone)).checklistItems).toHaveLength(26);
  });
});

describe('camera', () => {
  test('several photos in a row appear on their item', async () => {
    await openReport('visual-inspection', buildNewReport());

    await pressButton('Add a photo', withinCard(FIRST_ITEM.text));
    await pressButton('Take photo');
    await pressButton('Take photo');
    await pressButton('Done');

    expect(withinCard(FIRST_ITEM.text).getAllByRole('button', { name: /^Photo/ })).toHaveLength(2);
  });

  test('the permission is read again, without a prompt, on return from the settings', async () => {
    const phone = await openReport('camera/item-1', buildNewReport(), {
      preparePhone: ({ services }) => (services.camera.permission = 'denied'),
    });
    await pressButton('Open settings');

    phone.services.camera.permission = 'granted';
    await returnFromBackground();

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(phone.services.camera.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('photo viewer', () => {
  function openFirstPhoto() {
    const photos = buildRows(2, 'photo', buildPhotoWithPath);
    return openReport('photos/photo-1', buildSignableReport({ photos }));
  }

  test('swiping moves between the photos of an item', async () => {
    await openFirstPhoto();

    await swipePhoto(-120);
    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();

    await swipePhoto(120);
    expect(screen.getByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });

  test('a caption stays with its own photo', async () => {
    const phone = await openFirstPhoto();

    await typeText('Caption', 'Cracked glass');
    await pressButton('Next photo');

    expect(getInput('Caption')).toHaveDisplayValue('');
    const { photos } = await loadStoredReport(phone);
    expect(photos.map(({ caption }) => caption)).toEqual(['Cracked glass', '']);
  });

  test('deleting a photo removes its files and shows the next one', async () => {
    const phone = await openFirstPhoto();

    await pressButton('Delete photo');
    await pressButton('Delete', withinDialog('Delete this photo?'));

    expect(screen.getByRole('heading', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(phone.listStoredFiles().filter((path) => path.includes('photo-1'))).toEqual([]);
  });
});
