import { createCanvasContext } from '@/dev/samples/createCanvasContext';
import { drawSampleLogo } from '@/dev/samples/drawSampleLogo';
import { drawSamplePhoto } from '@/dev/samples/drawSamplePhoto';
import type { Photo } from '@/types/report';
import type { ResizeOptions } from '@/types/services';

// This module is bundled and runs in Chromium.

export function encodeLogo(): string {
  return removeDataUrlPrefix(drawSampleLogo().toDataURL('image/png'));
}

/** Each photo differs from the others, because a PDF stores equal images only once. */
export function encodePhoto(
  { sortIndex, widthPx, heightPx }: Photo,
  { maxLongEdgePx, format, quality }: ResizeOptions,
): string {
  const scale = Math.min(1, maxLongEdgePx / Math.max(widthPx, heightPx));
  const context = createCanvasContext(Math.round(widthPx * scale), Math.round(heightPx * scale));
  const { canvas } = context;
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    drawSamplePhoto(sortIndex, widthPx, heightPx),
    0,
    0,
    canvas.width,
    canvas.height,
  );
  return removeDataUrlPrefix(canvas.toDataURL(`image/${format}`, quality));
}

function removeDataUrlPrefix(dataUrl: string): string {
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
