import type { ImageResizer, ResizeOptions } from '@/types/services';

import { NO_SPACE_MESSAGE } from './createFakeFileStore';
import type { FakeFileSystem, FakeImage } from './createFakeFileSystem';
import type { RunOperation } from './createOperationControl';

export function createFakeImageResizer(
  { readImage, createTemporaryImage }: FakeFileSystem,
  runOperation: RunOperation,
): ImageResizer {
  function resizeImage(uri: string, { maxLongEdgePx, format }: ResizeOptions): FakeImage {
    const { widthPx, heightPx } = readImage(uri);
    const scale = Math.min(1, maxLongEdgePx / Math.max(widthPx, heightPx));
    return { widthPx: Math.round(widthPx * scale), heightPx: Math.round(heightPx * scale), format };
  }

  return {
    resizeToFile: (uri, options) =>
      runOperation({ name: 'resizeToFile', storageFullMessage: NO_SPACE_MESSAGE }, () => {
        const image = resizeImage(uri, options);
        const { widthPx, heightPx } = image;
        return { uri: createTemporaryImage(image), widthPx, heightPx };
      }),
    resizeToBase64: (uri, options) =>
      runOperation({ name: 'resizeToBase64' }, () =>
        Buffer.from(JSON.stringify(resizeImage(uri, options))).toString('base64'),
      ),
  };
}
