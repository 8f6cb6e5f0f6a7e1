import { readFile } from 'node:fs/promises';

import type { App } from '@/scripts/preview/pages/App';

import { readPdf } from './readPdf';

/** Taps "Send by mail" on the PDF step, and reads the attachment that the preview downloads. */
export async function exportPdf(app: App) {
  await app.waitForPdf();
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton(app.t('pdfStep.mail')),
  ]);
  const { pageTexts } = await readPdf(await readFile(await download.path()));
  const text = pageTexts.join(' ').replace(/\s+/g, ' ');
  return { fileName: download.suggestedFilename(), pageTexts, text };
}
