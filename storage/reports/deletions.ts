import { getReportDirectory, getThumbnailPath } from '@/domain/filePaths';
import { isCustomItem } from '@/domain/workflow/checklist';
import { deleteRows, selectRows } from '@/storage/database/rows';
import { discardDirectories, discardFiles } from '@/storage/files/fileOperations';
import type { StorageContext } from '@/storage/StorageContext';
import { StorageError } from '@/storage/StorageError';
import type { Photo } from '@/types/report';
import type { FileStore } from '@/types/services';

export async function deleteReport(
  { database, fileStore }: StorageContext,
  reportId: string,
): Promise<void> {
  // Only the id of a stored report may become a path: an empty id names all reports' files.
  const [report] = await selectRows(database, 'reports', { id: reportId });
  if (!report) return;
  await deleteRows(database, 'reports', { id: reportId });
  await discardDirectories(fileStore, [getReportDirectory(reportId)]);
}

export async function deletePhoto(
  { database, fileStore }: StorageContext,
  photoId: string,
): Promise<void> {
  const photos = await selectRows(database, 'photos', { id: photoId });
  await deleteRows(database, 'photos', { id: photoId });
  await discardPhotoFiles(fileStore, photos);
}

export async function deleteChecklistItem(
  { database, fileStore }: StorageContext,
  checklistItemId: string,
): Promise<void> {
  const [item] = await selectRows(database, 'checklistItems', { id: checklistItemId });
  if (!item) return;
  if (!isCustomItem(item)) {
    throw new StorageError('row_in_use', `Item ${checklistItemId} belongs to the template.`);
  }
  const reportPhotos = await selectRows(database, 'photos', { reportId: item.reportId });
  await deleteRows(database, 'checklistItems', { id: checklistItemId });
  const itemPhotos = reportPhotos.filter((photo) => photo.checklistItemId === checklistItemId);
  await discardPhotoFiles(fileStore, itemPhotos);
}

function discardPhotoFiles(fileStore: FileStore, photos: Photo[]): Promise<void> {
  const paths = photos.flatMap(({ fileUri }) => [fileUri, getThumbnailPath(fileUri)]);
  return discardFiles(fileStore, paths);
}
