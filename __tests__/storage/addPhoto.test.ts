import { getThumbnailPath } from '@/domain/filePaths';
import { buildNewReport, REPORT_ID } from '@/test/builders';
import { loadAfterRestart, startStorage } from '@/test/startStorage';
import { buildReportEdit } from '@/test/storageBuilders';

async function startWithReport() {
  const { device, reports } = await startStorage(buildNewReport());
  const addPhoto = (image = {}, checklistItemId = 'item-1') =>
    reports.addPhoto(REPORT_ID, checklistItemId, device.createTemporaryImage(image));
  return { device, reports, addPhoto };
}

test('the returned photo survives a restart', async () => {
  const { device, addPhoto } = await startWithReport();
  const photo = await addPhoto();
  expect((await loadAfterRestart(device, REPORT_ID)).photos).toEqual([photo]);
});

test('the photo is a JPEG with a long edge of 2048 px', async () => {
  const { device, addPhoto } = await startWithReport();
  const photo = await addPhoto({ widthPx: 4032, heightPx: 3024, format: 'png' });
  const size = { widthPx: 2048, heightPx: 1536 };
  expect(photo).toMatchObject(size);
  expect(device.readImage(device.getUri(photo.fileUri))).toEqual({ ...size, format: 'jpeg' });
});

test('the thumbnail has a long edge of 256 px', async () => {
  const { device, addPhoto } = await startWithReport();
  const { fileUri } = await addPhoto();
  const thumbnail = device.readImage(device.getUri(getThumbnailPath(fileUri)));
  expect(thumbnail).toEqual({ widthPx: 192, heightPx: 256, format: 'jpeg' });
});

test('no temporary file remains', async () => {
  const { device, addPhoto } = await startWithReport();
  await addPhoto();
  expect(device.listTemporaryFiles()).toEqual([]);
});

test('overlapping photos get consecutive sort indexes', async () => {
  const { addPhoto } = await startWithReport();
  const photos = await Promise.all([addPhoto(), addPhoto(), addPhoto()]);
  expect(photos.map(({ sortIndex }) => sortIndex)).toEqual([0, 1, 2]);
});

test('a photo of a deleted item is refused and leaves no file', async () => {
  const { device, addPhoto } = await startWithReport();
  await expect(addPhoto({}, 'deleted')).rejects.toMatchObject({ code: 'report_changed' });
  expect([...device.listStoredFiles(), ...device.listTemporaryFiles()]).toEqual([]);
});

test('an edit does not wait for a photo that is being resized', async () => {
  const { device, reports, addPhoto } = await startWithReport();
  jest.spyOn(device.services.imageResizer, 'resizeToFile').mockReturnValue(new Promise(() => {}));
  void addPhoto();
  const saving = reports.saveEdits(REPORT_ID, [buildReportEdit({ weather: 'sun' })]);
  await expect(saving).resolves.toBeUndefined();
});
