import { createCanvasContext } from '@/dev/samples/createCanvasContext';
import type { ImageResizer } from '@/types/services';

import { encodeCanvas, getBlob, readBlobAsBase64, revokeBlobUri } from './blobs';

export const imageResizer: ImageResizer = {
  async resizeToFile(sourceUri, { maxLongEdgePx, format, quality }) {
    const image = await createImageBitmap(getBlob(sourceUri));
    const scale = Math.min(1, maxLongEdgePx / Math.max(image.width, image.height));
    const widthPx = Math.max(1, Math.round(image.width * scale));
    const heightPx = Math.max(1, Math.round(image.height * scale));
    const context = createCanvasContext(widthPx, heightPx);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, widthPx, heightPx);
    image.close();
    return { uri: await encodeCanvas(context.canvas, format, quality), widthPx, heightPx };
  },
  async resizeToBase64(sourceUri, options) {
    const { uri } = await imageResizer.resizeToFile(sourceUri, options);
    const blob = getBlob(uri);
    revokeBlobUri(uri);
    return readBlobAsBase64(blob);
  },
};
