import type { App } from '../../preview/pages/App';
import { openSample, type GetSubpath } from '../openSample';
import type { ScreenState } from '../types';

const STEP_PATH = '/visual-inspection';
const getCameraPath: GetSubpath = ({ checklistItems }) => `/camera/${checklistItems[0]?.id}`;

async function openPhotoViewer(app: App) {
  await app.getRow(app.t('photo.position', { number: 1, total: 3 })).click();
}

export const CHECKLIST_STATES: ScreenState[] = [
  { name: 'checklist-empty', open: openSample('empty', STEP_PATH) },
  { name: 'checklist-filled', open: openSample('illustrated', STEP_PATH), isLong: true },
  { name: 'checklist-locked', open: openSample('completed', STEP_PATH) },
  {
    name: 'checklist-custom-item',
    open: openSample('halfway', STEP_PATH, (app) => app.checklist.openCustomItemSheet()),
  },
  {
    name: 'checklist-custom-item-invalid',
    open: openSample('halfway', STEP_PATH, async (app) => {
      await app.checklist.openCustomItemSheet();
      await app.tapButton(app.t('common.done'));
    }),
  },
  { name: 'camera-viewfinder', open: openSample('illustrated', getCameraPath) },
  {
    name: 'camera-denied',
    open: openSample('empty', getCameraPath, (app) => app.setSwitches({ isCameraDenied: true })),
  },
  {
    name: 'camera-storage-full',
    open: openSample('empty', getCameraPath, async (app) => {
      await app.setSwitches({ isStorageFull: true });
      await app.tapButton(app.t('camera.shutter'));
      await app.getText(app.t('camera.storageFull.title')).waitFor();
    }),
  },
  { name: 'photo-caption', open: openSample('illustrated', STEP_PATH, openPhotoViewer) },
  {
    name: 'photo-delete-confirmation',
    open: openSample('illustrated', STEP_PATH, async (app) => {
      await openPhotoViewer(app);
      await app.tapButton(app.t('photo.delete.action'));
    }),
  },
];
