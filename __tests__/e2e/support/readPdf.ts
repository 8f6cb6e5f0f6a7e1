import { extractText } from 'unpdf';

export interface PdfContent {
  pageCount: number;
  pageTexts: string[];
}

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  // pdf.js refuses a Buffer and detaches the array that it receives.
  const { totalPages, text } = await extractText(new Uint8Array(bytes));
  return { pageCount: totalPages, pageTexts: text };
}
