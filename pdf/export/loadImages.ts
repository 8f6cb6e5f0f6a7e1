import type { EmbeddedImages } from '@/pdf/reportContext';
import type { Photo } from '@/types/report';
import type { FileStore, ImageResizer } from '@/types/services';

import { assertNotAborted } from './buildErrors';
import type { ExportRequest } from './exportTypes';

/** The maximum gives about 270 dpi at four photos per page. */
const LONG_EDGE_PX = { max: 1000, min: 240 };
const JPEG_QUALITY = 0.7;
/** Android loads the HTML as a data URL of at most 20 MiB, which encodes each photo twice. */
const MAX_TOTAL_BYTES = 7_000_000;
const MAX_PHOTO_BYTES = 180_000;
/** Bytes of a typical 4:3 photo at `JPEG_QUALITY`, divided by the square of its long edge. */
const TYPICAL_BYTES_PER_SQUARED_EDGE = 0.15;

export interface ImageServices {
  fileStore: Pick<FileStore, 'getFileSize' | 'getUri' | 'readBase64'>;
  imageResizer: Pick<ImageResizer, 'resizeToBase64'>;
}

type ImageRequest = Pick<ExportRequest, 'profile' | 'onProgress' | 'signal'>;

/** Resizes one photo at a time, so that only one full-size bitmap is in memory. */
export async function loadImages(
  { fileStore, imageResizer }: ImageServices,
  photos: Photo[],
  { profile: { logoUri }, onProgress, signal }: ImageRequest,
): Promise<EmbeddedImages> {
  const totalCount = photos.length;
  const maxBytes = Math.min(MAX_PHOTO_BYTES, MAX_TOTAL_BYTES / totalCount);
  const photoJpegBase64ById = new Map<string, string>();
  for (const [completedCount, { id, fileUri }] of photos.entries()) {
    assertNotAborted(signal);
    onProgress({ stage: 'photos', completedCount, totalCount });
    if ((await fileStore.getFileSize(fileUri)) === null) continue;
    photoJpegBase64ById.set(
      id,
      await encodePhoto(imageResizer, fileStore.getUri(fileUri), maxBytes),
    );
  }

  const hasLogo = logoUri !== null && (await fileStore.getFileSize(logoUri)) !== null;
  return {
    logoPngBase64: hasLogo ? await fileStore.readBase64(logoUri) : null,
    photoJpegBase64ById,
  };
}

/** Starts at the size at which a typical photo has `maxBytes`, and shrinks a more detailed one. */
async function encodePhoto(
  resizer: ImageServices['imageResizer'],
  uri: string,
  maxBytes: number,
): Promise<string> {
  let longEdgePx = Math.sqrt(maxBytes / TYPICAL_BYTES_PER_SQUARED_EDGE);
  for (;;) {
    const maxLongEdgePx = Math.round(
      Math.min(Math.max(longEdgePx, LONG_EDGE_PX.min), LONG_EDGE_PX.max),
    );
    const options = { maxLongEdgePx, format: 'jpeg', quality: JPEG_QUALITY } as const;
    const base64 = await resizer.resizeToBase64(uri, options);
    const sizeBytes = base64.length * 0.75;
    if (sizeBytes <= maxBytes || maxLongEdgePx === LONG_EDGE_PX.min) return base64;
    longEdgePx = maxLongEdgePx * Math.sqrt(maxBytes / sizeBytes) * 0.95;
  }
}
