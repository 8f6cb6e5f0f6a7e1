import { getSwitches } from '@/dev/control/switches';
import type { PdfPrinter } from '@/types/services';

import { createBlobUri } from './blobs';

/** `printing/handlePrintRequest.js` answers the request. */
export const pdfPrinter: PdfPrinter = {
  async printHtml(html) {
    const { printing } = getSwitches();
    if (printing === 'fails') throw new Error('The printing switch is set to "fails".');
    if (printing === 'hangs') return new Promise(() => {});

    const response = await fetch('/print', { method: 'POST', body: html });
    if (!response.ok) {
      throw new Error(`POST /print returned ${response.status}: ${await response.text()}`);
    }
    return createBlobUri(await response.blob());
  },
};
