import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/types/services';

const A4_SIZE_PT = { width: 595, height: 842 };

export const pdfPrinter: PdfPrinter = {
  async printHtml(html) {
    // Without `textZoom`, Android applies the system font size and the pages overflow.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, textZoom: 100 });
    return uri;
  },
};
