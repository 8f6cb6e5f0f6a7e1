import { getDraftDirectory, getReportDirectory } from '@/domain/filePaths';
import { PdfBuildError } from '@/pdf/PdfBuildError';
import type { ReportFiles } from '@/types/pdf';
import type { Report } from '@/types/report';
import type { FileStore } from '@/types/services';
import type { FinalFiles, ReportRepository } from '@/types/storage';

import { ignoreFailure } from './buildErrors';
import type { ExportServices } from './exportTypes';

export type PrintedReport = Omit<FinalFiles, 'signatureIds'>;

/** Resolves with null if the final files have not been built yet. */
export async function findFinalFiles(
  fileStore: FileStore,
  { htmlUri, pdfUri, pdfPageCount }: Report,
): Promise<ReportFiles | null> {
  if (htmlUri === null || pdfUri === null || pdfPageCount === null) return null;
  return describeFiles(fileStore, htmlUri, pdfUri, pdfPageCount);
}

/** Replaces earlier drafts. Each gets a new directory, so that no viewer shows a cached one. */
export async function storeDraftFiles(
  { fileStore, generateId }: ExportServices,
  reports: ReportRepository,
  reportId: string,
  { html, temporaryPdfUri, pdfFileName, pageCount }: PrintedReport,
): Promise<ReportFiles> {
  const draftDirectory = getDraftDirectory(reportId);
  const buildDirectory = `${draftDirectory}/${generateId()}`;
  const htmlPath = `${buildDirectory}/report.html`;
  const pdfPath = `${buildDirectory}/${pdfFileName}`;
  try {
    await fileStore.deleteDirectory(draftDirectory);
    await fileStore.writeText(htmlPath, html);
    await fileStore.importFile(temporaryPdfUri, pdfPath);
    // Checked after writing: a deletion that begins later removes these files itself.
    if ((await reports.loadReport(reportId)) === null) {
      await fileStore.deleteDirectory(getReportDirectory(reportId));
      throw new PdfBuildError('build_failed', `Report ${reportId} was deleted during the build`);
    }
    return await describeFiles(fileStore, htmlPath, pdfPath, pageCount);
  } catch (error) {
    await ignoreFailure(fileStore.deleteDirectory(draftDirectory));
    throw error;
  }
}

async function describeFiles(
  fileStore: FileStore,
  htmlPath: string,
  pdfPath: string,
  pageCount: number,
): Promise<ReportFiles> {
  const sizeBytes = await fileStore.getFileSize(pdfPath);
  if (sizeBytes === null || (await fileStore.getFileSize(htmlPath)) === null) {
    throw new PdfBuildError('files_missing', `${pdfPath} or ${htmlPath} does not exist`);
  }
  const fileName = pdfPath.slice(pdfPath.lastIndexOf('/') + 1);
  return { htmlPath, pdfPath, fileName, pageCount, sizeBytes };
}
