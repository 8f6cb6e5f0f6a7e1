import { getDraftDirectory, getFinalDirectory } from '@/domain/filePaths';
import { isBlank } from '@/domain/workflow/requiredFields';
import { findSigningBlockers } from '@/domain/workflow/signing';
import { deleteRows, insertRows, selectRows, updateRows } from '@/storage/database/rows';
import { discardDirectories } from '@/storage/files/fileOperations';
import type { StorageContext } from '@/storage/StorageContext';
import { StorageError } from '@/storage/StorageError';
import type { Signature } from '@/types/report';
import type { SqlExecutor } from '@/types/services';

import { selectReportDetails } from './queries';

const DRAFT_STATE = { status: 'draft', pdfUri: null, htmlUri: null, pdfPageCount: null } as const;

/** A second signature of the same role violates a unique constraint: `report_changed`. */
export async function addSignature(executor: SqlExecutor, signature: Signature): Promise<void> {
  const { reportId, printedName, svgPath } = signature;
  if (isBlank(printedName) || isBlank(svgPath)) {
    throw new StorageError('signing_blocked', 'printedName and svgPath must not be blank.');
  }
  const details = await selectReportDetails(executor, reportId);
  if (!details) throw new StorageError('report_changed', `Report ${reportId} does not exist.`);
  const [blocker] = findSigningBlockers(details);
  if (blocker) {
    throw new StorageError('signing_blocked', `Report ${reportId} has blocker ${blocker.kind}.`);
  }

  await insertRows(executor, 'signatures', [signature]);
  const status = details.signatures.length === 0 ? 'draft' : 'completed';
  const updatedAt = new Date().toISOString();
  await updateRows(executor, 'reports', { id: reportId }, { status, updatedAt });
}

export async function reopenReport(
  { database, fileStore }: StorageContext,
  reportId: string,
): Promise<void> {
  const signatures = await selectRows(database, 'signatures', { reportId });
  if (signatures.length === 0) return;
  await database.runTransaction(async (executor) => {
    await deleteRows(executor, 'signatures', { reportId });
    const updatedAt = new Date().toISOString();
    await updateRows(executor, 'reports', { id: reportId }, { ...DRAFT_STATE, updatedAt });
  });
  // A draft built between the two signatures shows the first one.
  await discardDirectories(fileStore, [getFinalDirectory(reportId), getDraftDirectory(reportId)]);
}
