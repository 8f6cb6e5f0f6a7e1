import { getFinalDirectory } from '@/domain/filePaths';
import { selectRows, updateRows } from '@/storage/database/rows';
import { addFiles, discardTemporaryFile } from '@/storage/files/fileOperations';
import type { StorageContext } from '@/storage/StorageContext';
import { StorageError } from '@/storage/StorageError';
import type { Report } from '@/types/report';
import type { SqlExecutor } from '@/types/services';
import type { FinalFiles } from '@/types/storage';

/**
 * Keeps the final files that the report already has. The signatures cannot change after the check,
 * because reopening and deleting wait in the same file queue.
 */
export async function storeFinalFiles(
  { database, fileStore }: StorageContext,
  reportId: string,
  { signatureIds, html, temporaryPdfUri, pdfFileName, pageCount }: FinalFiles,
): Promise<void> {
  try {
    const report = await selectCompletedReport(database, reportId, signatureIds);
    if (report.pdfUri !== null) return;

    const htmlUri = `${getFinalDirectory(reportId)}/report.html`;
    const pdfUri = `${getFinalDirectory(reportId)}/${pdfFileName}`;
    await addFiles(fileStore, [htmlUri, pdfUri], async () => {
      await fileStore.writeText(htmlUri, html);
      await fileStore.importFile(temporaryPdfUri, pdfUri);
      const changes = { htmlUri, pdfUri, pdfPageCount: pageCount };
      await updateRows(database, 'reports', { id: reportId }, changes);
    });
  } finally {
    await discardTemporaryFile(fileStore, temporaryPdfUri);
  }
}

async function selectCompletedReport(
  executor: SqlExecutor,
  reportId: string,
  signatureIds: string[],
): Promise<Report> {
  const [report] = await selectRows(executor, 'reports', { id: reportId });
  const signatures = await selectRows(executor, 'signatures', { reportId });
  const hasSameSignatures =
    signatures.length === signatureIds.length &&
    signatures.every(({ id }) => signatureIds.includes(id));
  if (report?.status !== 'completed' || !hasSameSignatures) {
    throw new StorageError(
      'report_changed',
      `Report ${reportId} is not completed with signatureIds [${signatureIds.join(', ')}].`,
    );
  }
  return report;
}
