import { LOGO_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX } from '@/constants/limits';
import { getThumbnailPath } from '@/domain/filePaths';
import { createDatabase } from '@/storage/database/createDatabase';
import { migrateDatabase } from '@/storage/database/migrateDatabase';
import { insertRows } from '@/storage/database/rows';
import { writeProfile } from '@/storage/profile/storedProfile';
import { insertReport } from '@/storage/reports/insertReport';
import type { InspectorProfile } from '@/types/profile';
import type { RelativePath, ReportDetails } from '@/types/report';

import type { FakeDevice } from './fakes/createFakeDevice';
import type { FakeImage } from './fakes/createFakeFileSystem';

/** Stores `details` as given, with the files that it refers to. Bypasses the logs and the faults. */
export async function storeReport(device: FakeDevice, details: ReportDetails) {
  const database = createDatabase(device.sqlExecutor);
  await migrateDatabase(database);
  await database.runTransaction(async (executor) => {
    await insertReport(executor, details);
    await insertRows(executor, 'photos', details.photos);
    await insertRows(executor, 'signatures', details.signatures);
  });

  for (const { fileUri, widthPx, heightPx } of details.photos) {
    storeImage(device, fileUri, { widthPx, heightPx, format: 'jpeg' });
    storeImage(device, getThumbnailPath(fileUri), buildSquare(THUMBNAIL_LONG_EDGE_PX, 'jpeg'));
  }
  const { htmlUri, pdfUri } = details.report;
  if (htmlUri) device.storedFiles.set(htmlUri, '<p>Stored final report</p>');
  if (pdfUri) device.storedFiles.set(pdfUri, '%PDF-1.4 stored final report');
}

/** Stores `profile` with its logo file. Bypasses the logs and the faults. */
export async function storeProfile(device: FakeDevice, profile: InspectorProfile) {
  const store = {
    getItem: async () => null,
    setItem: async (key: string, value: string) => void device.storedValues.set(key, value),
  };
  await writeProfile(store, profile);
  if (profile.logoUri) storeImage(device, profile.logoUri, buildSquare(LOGO_LONG_EDGE_PX, 'png'));
}

function buildSquare(edgePx: number, format: FakeImage['format']): FakeImage {
  return { widthPx: edgePx, heightPx: edgePx, format };
}

function storeImage(device: FakeDevice, path: RelativePath, image: FakeImage) {
  device.storedFiles.set(path, JSON.stringify(image));
}
