import type { ResizeOptions } from '@/types/services';

const blobsByUri = new Map<string, Blob>();

/** An object URL takes the place of a phone's `file://` URI. */
export function createBlobUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new Error(`No file exists at uri "${uri}".`);
  return blob;
}

export function revokeBlobUri(uri: string): void {
  URL.revokeObjectURL(uri);
  blobsByUri.delete(uri);
}

export function readBlobAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Resolves with the URI of a temporary image file. */
export function encodeCanvas(
  canvas: HTMLCanvasElement,
  format: ResizeOptions['format'],
  quality?: number,
): Promise<string> {
  return new Promise((resolve, reject) => {
    canvas.toBlob(
      (blob) => (blob ? resolve(createBlobUri(blob)) : reject(new Error('toBlob returned null.'))),
      `image/${format}`,
      quality,
    );
  });
}
