import { PHOTO_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX } from '@/constants/limits';
import { toLocalTimestamp } from '@/domain/dates';
import { getPhotoPath, getThumbnailPath } from '@/domain/filePaths';
import { insertRows } from '@/storage/database/rows';
import { addFiles, discardTemporaryFile, importImage } from '@/storage/files/fileOperations';
import type { StorageContext } from '@/storage/StorageContext';
import type { Photo } from '@/types/report';
import type { ResizeOptions, SqlExecutor } from '@/types/services';

const PHOTO_OPTIONS: ResizeOptions = {
  maxLongEdgePx: PHOTO_LONG_EDGE_PX,
  format: 'jpeg',
  quality: 0.8,
};
const THUMBNAIL_OPTIONS = { ...PHOTO_OPTIONS, maxLongEdgePx: THUMBNAIL_LONG_EDGE_PX };

export async function addPhoto(
  context: StorageContext,
  reportId: string,
  checklistItemId: string,
  capturedUri: string,
): Promise<Photo> {
  const { database, fileStore } = context;
  const id = context.generateId();
  const fileUri = getPhotoPath(reportId, id);
  const thumbnailPath = getThumbnailPath(fileUri);
  const takenAt = toLocalTimestamp(new Date());
  const fields = { id, reportId, checklistItemId, fileUri, caption: '', takenAt };

  try {
    return await addFiles(fileStore, [fileUri, thumbnailPath], async () => {
      const size = await importImage(context, capturedUri, fileUri, PHOTO_OPTIONS);
      // The stored photo decodes faster than the captured one.
      await importImage(context, fileStore.getUri(fileUri), thumbnailPath, THUMBNAIL_OPTIONS);
      const sortIndex = await selectNextSortIndex(database, reportId);
      const photo = { ...fields, ...size, sortIndex };
      await insertRows(database, 'photos', [photo]);
      return photo;
    });
  } finally {
    await discardTemporaryFile(fileStore, capturedUri);
  }
}

async function selectNextSortIndex(executor: SqlExecutor, reportId: string): Promise<number> {
  const [row] = await executor.queryRows<{ sortIndex: number | null }>(
    'SELECT max(sortIndex) + 1 AS sortIndex FROM photos WHERE reportId = ?',
    [reportId],
  );
  return row?.sortIndex ?? 0;
}
