import type { StorageContext } from '@/storage/StorageContext';
import type { ReportRepository } from '@/types/storage';

import { addPhoto } from './addPhoto';
import { deleteChecklistItem, deletePhoto, deleteReport } from './deletions';
import { insertReport } from './insertReport';
import { listReports, selectReportDetails } from './queries';
import { saveEdits } from './saveEdits';
import { addSignature, reopenReport } from './signatures';
import { storeFinalFiles } from './storeFinalFiles';

export function createReportRepository(context: StorageContext): ReportRepository {
  const { database, enqueueFileOperation } = context;
  return {
    listReports: () => listReports(database),
    loadReport: (reportId) =>
      database.runTransaction((executor) => selectReportDetails(executor, reportId)),
    insertReport: (details) =>
      database.runTransaction((executor) => insertReport(executor, details)),
    saveEdits: (reportId, edits) => saveEdits(database, reportId, edits),
    addSignature: (signature) =>
      database.runTransaction((executor) => addSignature(executor, signature)),

    addPhoto: (reportId, checklistItemId, capturedUri) =>
      enqueueFileOperation(() => addPhoto(context, reportId, checklistItemId, capturedUri)),
    deletePhoto: (photoId) => enqueueFileOperation(() => deletePhoto(context, photoId)),
    deleteChecklistItem: (checklistItemId) =>
      enqueueFileOperation(() => deleteChecklistItem(context, checklistItemId)),
    deleteReport: (reportId) => enqueueFileOperation(() => deleteReport(context, reportId)),
    reopenReport: (reportId) => enqueueFileOperation(() => reopenReport(context, reportId)),
    storeFinalFiles: (reportId, finalFiles) =>
      enqueueFileOperation(() => storeFinalFiles(context, reportId, finalFiles)),
  };
}
