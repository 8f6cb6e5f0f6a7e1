import { loadImages } from '@/pdf/export/loadImages';
import { buildProfile } from '@/test/builders';

import { buildPhotos } from './support/startExporter';

function createServices({ bytesPerSquaredEdge = 0.1, fileSize = 1 } = {}) {
  const resizeToBase64 = jest.fn(async (_uri, { maxLongEdgePx }) =>
    'A'.repeat((maxLongEdgePx ** 2 * bytesPerSquaredEdge) / 0.75),
  );
  return {
    imageResizer: { resizeToBase64 },
    fileStore: {
      getUri: (path) => path,
      getFileSize: async () => fileSize,
      readBase64: async () => 'TG9nbw==',
    },
  };
}

function buildRequest(overrides = {}) {
  const profile = buildProfile({ logoUri: 'profile/logo.png' });
  return { profile, onProgress: () => {}, signal: new AbortController().signal, ...overrides };
}

test('a typical photo is resized once, to 1000 px', async () => {
  const services = createServices();
  await loadImages(services, buildPhotos(1), buildRequest());
  const { calls } = services.imageResizer.resizeToBase64.mock;
  expect(calls.map(([, options]) => options.maxLongEdgePx)).toEqual([1000]);
});

test('200 very detailed photos total at most 7 MB', async () => {
  const services = createServices({ bytesPerSquaredEdge: 0.5 });
  const { photoJpegBase64ById } = await loadImages(services, buildPhotos(200), buildRequest());
  expect([...photoJpegBase64ById.values()].join('').length * 0.75).toBeLessThanOrEqual(7_000_000);
});

test('progress is reported before each photo', async () => {
  const onProgress = jest.fn();
  await loadImages(createServices(), buildPhotos(2), buildRequest({ onProgress }));
  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: 'photos', completedCount: 0, totalCount: 2 },
    { stage: 'photos', completedCount: 1, totalCount: 2 },
  ]);
});

test('aborting stops before the next photo', async () => {
  const services = createServices();
  const controller = new AbortController();
  const request = buildRequest({ signal: controller.signal, onProgress: () => controller.abort() });
  await expect(loadImages(services, buildPhotos(3), request)).rejects.toThrow('aborted');
  expect(services.imageResizer.resizeToBase64).toHaveBeenCalledTimes(1);
});

test('missing photo and logo files are left out', async () => {
  const images = await loadImages(
    createServices({ fileSize: null }),
    buildPhotos(1),
    buildRequest(),
  );
  expect(images).toEqual({ logoPngBase64: null, photoJpegBase64ById: new Map() });
});
