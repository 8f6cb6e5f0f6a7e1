import path from 'node:path';

import type { Browser, Page } from '@playwright/test';
import { build } from 'esbuild';

import type { ImageServices } from '@/pdf/export/loadImages';
import type { Photo } from '@/types/report';

declare const browserImages: typeof import('./browserImages');

/** A page in which the exports of `browserImages.ts` are the global `browserImages`. */
export async function openImagePage(browser: Browser): Promise<Page> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'browserImages.ts')],
    bundle: true,
    write: false,
    globalName: 'browserImages',
  });
  const page = await browser.newPage();
  await page.addScriptTag({ content: outputFiles.map(({ text }) => text).join('') });
  return page;
}

/** Stands in for the phone's files and resizer: `page` draws each image on request. */
export function createImageServices(page: Page, photos: Photo[]): ImageServices {
  return {
    fileStore: {
      getUri: (filePath) => filePath,
      getFileSize: async () => 1,
      readBase64: () => page.evaluate(() => browserImages.encodeLogo()),
    },
    imageResizer: {
      resizeToBase64(uri, options) {
        const photo = photos.find(({ fileUri }) => fileUri === uri);
        if (!photo) throw new Error(`No photo has the fileUri ${uri}`);
        return page.evaluate((input) => browserImages.encodePhoto(input.photo, input.options), {
          photo,
          options,
        });
      },
    },
  };
}
