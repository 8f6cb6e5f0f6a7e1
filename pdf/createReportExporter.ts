import { isProfileComplete } from '@/domain/workflow/profile';
import type { ReportFiles } from '@/types/pdf';
import type { ReportDetails } from '@/types/report';
import type { ReportRepository } from '@/types/storage';

import { buildReportHtml } from './buildReportHtml';
import {
  assertFreeSpace,
  assertNotAborted,
  ignoreFailure,
  toPdfBuildError,
} from './export/buildErrors';
import type { ExportRequest, ExportServices } from './export/exportTypes';
import { loadImages } from './export/loadImages';
import { printWithTimeout } from './export/printWithTimeout';
import { findFinalFiles, storeDraftFiles, type PrintedReport } from './export/reportFiles';
import { PdfBuildError } from './PdfBuildError';
import { getPdfFileName, isDraft } from './reportIdentity';

/** The HTML file and the PDF, each about as large as the HTML text, with a reserve. */
const REQUIRED_BYTES_PER_HTML_CHARACTER = 3;

export interface ReportExporter {
  /** Builds a draft afresh and a completed report once. Rejects with a `PdfBuildError`. */
  prepareReportFiles(request: ExportRequest): Promise<ReportFiles>;
}

/** Create one exporter per app: it serialises builds, because concurrent printing hangs. */
export function createReportExporter(
  services: ExportServices,
  reports: ReportRepository,
): ReportExporter {
  const { fileStore } = services;
  let queue: Promise<unknown> = Promise.resolve();

  async function loadDetails(reportId: string): Promise<ReportDetails> {
    const details = await reports.loadReport(reportId);
    if (!details) throw new PdfBuildError('build_failed', `Report ${reportId} does not exist`);
    return details;
  }

  async function printReport(
    details: ReportDetails,
    request: ExportRequest,
  ): Promise<PrintedReport> {
    const { profile, localization, onProgress, signal } = request;
    if (!isProfileComplete(profile)) {
      throw new PdfBuildError('build_failed', 'profile has no name or no company');
    }
    const images = await loadImages(services, details.photos, request);
    assertNotAborted(signal);
    onProgress({ stage: 'printing' });
    const document = buildReportHtml({ details, profile, localization, images });
    await assertFreeSpace(fileStore, document.html.length * REQUIRED_BYTES_PER_HTML_CHARACTER);
    const temporaryPdfUri = await printWithTimeout(services, document);
    return { ...document, temporaryPdfUri, pdfFileName: getPdfFileName(details.report) };
  }

  async function storeFinalFiles({ report, signatures }: ReportDetails, printed: PrintedReport) {
    const signatureIds = signatures.map(({ id }) => id);
    await reports.storeFinalFiles(report.id, { ...printed, signatureIds });
    const files = await findFinalFiles(fileStore, (await loadDetails(report.id)).report);
    if (!files) throw new PdfBuildError('build_failed', `Report ${report.id} was reopened`);
    return files;
  }

  async function prepareFiles(request: ExportRequest): Promise<ReportFiles> {
    assertNotAborted(request.signal);
    const details = await loadDetails(request.reportId);
    const finalFiles = await findFinalFiles(fileStore, details.report);
    if (finalFiles) return finalFiles;

    const printed = await printReport(details, request);
    try {
      assertNotAborted(request.signal);
      return isDraft(details.report)
        ? await storeDraftFiles(services, reports, request.reportId, printed)
        : await storeFinalFiles(details, printed);
    } catch (error) {
      await ignoreFailure(fileStore.deleteTemporaryFile(printed.temporaryPdfUri));
      throw error;
    }
  }

  return {
    prepareReportFiles(request) {
      const result = queue
        .then(() => prepareFiles(request))
        .catch(async (error: unknown) => {
          throw await toPdfBuildError(error, fileStore);
        });
      queue = result.catch(() => undefined);
      return result;
    },
  };
}
