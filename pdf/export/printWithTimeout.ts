import type { ReportDocument } from '@/pdf/buildReportHtml';
import { PdfBuildError } from '@/pdf/PdfBuildError';

import { ignoreFailure } from './buildErrors';
import type { ExportServices } from './exportTypes';

const BASE_TIMEOUT_MS = 60_000;
const TIMEOUT_PER_PAGE_MS = 500;

/** Resolves with a temporary URI. Printing never settles if the system ends its renderer. */
export function printWithTimeout(
  { pdfPrinter, fileStore }: ExportServices,
  { html, pageCount }: ReportDocument,
): Promise<string> {
  const timeoutMs = BASE_TIMEOUT_MS + pageCount * TIMEOUT_PER_PAGE_MS;
  const printing = pdfPrinter.printHtml(html);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new PdfBuildError('timeout', `Printing exceeded ${timeoutMs} ms`));
      void ignoreFailure(printing.then((lateUri) => fileStore.deleteTemporaryFile(lateUri)));
    }, timeoutMs);
    void printing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
