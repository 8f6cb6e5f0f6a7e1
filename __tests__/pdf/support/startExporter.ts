import { getPhotoPath } from '@/domain/filePaths';
import { createReportExporter } from '@/pdf/createReportExporter';
import { buildLocalization, buildPhoto, buildProfile, REPORT_ID } from '@/test/builders';
import { startStorage } from '@/test/startStorage';

import { buildRows } from './renderReport';

export function buildPhotos(photoCount) {
  return buildRows(photoCount, (row) =>
    buildPhoto({ ...row, fileUri: getPhotoPath(REPORT_ID, row.id) }),
  );
}

/** An exporter on the real storage, which holds `details`. */
export async function startExporter(details) {
  const { device, reports } = await startStorage(details);
  const createPdf = () => device.createTemporaryFile('%PDF-1.4', 'pdf');
  const printHtml = jest.fn(async () => createPdf());
  const exporter = createReportExporter({ ...device.services, pdfPrinter: { printHtml } }, reports);

  return {
    device,
    reports,
    printHtml,
    prepareFiles: (overrides = {}) =>
      exporter.prepareReportFiles({
        reportId: REPORT_ID,
        profile: buildProfile(),
        localization: buildLocalization(),
        onProgress: () => {},
        signal: new AbortController().signal,
        ...overrides,
      }),
    /** Resolves, once the next print has begun, with the function that completes it. */
    holdNextPrint: () =>
      new Promise((onStart) => {
        printHtml.mockImplementationOnce(
          () => new Promise((resolve) => onStart(() => resolve(createPdf()))),
        );
      }),
    listBuiltFiles: () => [
      ...device.listStoredFiles().filter((path) => !path.includes('/photos/')),
      ...device.listTemporaryFiles(),
    ],
  };
}
