import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

import type { ImageResizer, ResizeOptions } from '@/types/services';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const imageResizer: ImageResizer = {
  async resizeToFile(sourceUri, options) {
    const { uri, width, height } = await saveResizedImage(sourceUri, options);
    return { uri, widthPx: width, heightPx: height };
  },
  async resizeToBase64(sourceUri, options) {
    const file = new File((await saveResizedImage(sourceUri, options)).uri);
    try {
      return await file.base64();
    } finally {
      file.delete();
    }
  },
};

async function saveResizedImage(uri: string, options: ResizeOptions): Promise<ImageResult> {
  const { maxLongEdgePx, format, quality } = options;
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const { width, height } = original;
    // `resize` also enlarges, and distorts the image if it receives both edges.
    if (Math.max(width, height) > maxLongEdgePx) {
      context.resize(width >= height ? { width: maxLongEdgePx } : { height: maxLongEdgePx });
      resized = await context.renderAsync();
    }
    const image = resized ?? original;
    return await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    resized?.release();
    original?.release();
    context.release();
  }
}
