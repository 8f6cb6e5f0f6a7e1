import { drawSampleLogo } from '@/dev/samples/drawSampleLogo';
import { drawSamplePhoto } from '@/dev/samples/drawSamplePhoto';
import { createBlobUri, encodeCanvas, getBlob } from '@/dev/stand-ins/blobs';
import type { InspectorProfile } from '@/types/profile';
import type { Photo, ReportDetails } from '@/types/report';
import type { ReportRepository } from '@/types/storage';

import { runWithStorage } from './runWithStorage';

const DRAFT_STATE = { status: 'draft', pdfUri: null, htmlUri: null, pdfPageCount: null } as const;

/** Drawing takes longer than storing, so photos share a few scenes. */
const SCENE_COUNT = 12;
const scenesByKey = new Map<string, Blob>();

export function storeReports(reports: ReportDetails[]): Promise<void> {
  return runWithStorage(async (storage) => {
    for (const details of reports) await storeReport(storage.reports, details);
  });
}

export function storeProfile(
  { id, logoUri, ...fields }: InspectorProfile,
  { hasLogo }: { hasLogo: boolean },
): Promise<void> {
  return runWithStorage(async ({ profile }) => {
    await profile.updateProfile(fields);
    await profile.replaceLogo(hasLogo ? await encodeCanvas(drawSampleLogo(), 'png') : null);
  });
}

/** Follows the order of an inspection, because the first signature locks the report. */
async function storeReport(repository: ReportRepository, details: ReportDetails): Promise<void> {
  const report = { ...details.report, ...DRAFT_STATE };
  await repository.insertReport({ ...details, report, photos: [], signatures: [] });
  for (const photo of details.photos) await storePhoto(repository, photo);
  for (const signature of details.signatures) await repository.addSignature(signature);
}

async function storePhoto(repository: ReportRepository, photo: Photo): Promise<void> {
  const { reportId, checklistItemId, caption } = photo;
  const capturedUri = createBlobUri(await getScene(photo));
  const { id } = await repository.addPhoto(reportId, checklistItemId, capturedUri);
  await repository.saveEdits(reportId, [
    { kind: 'update', collection: 'photos', id, changes: { caption } },
  ]);
}

async function getScene({ sortIndex, widthPx, heightPx }: Photo): Promise<Blob> {
  const seed = sortIndex % SCENE_COUNT;
  const key = [seed, widthPx, heightPx].join();
  const scene =
    scenesByKey.get(key) ??
    getBlob(await encodeCanvas(drawSamplePhoto(seed, widthPx, heightPx), 'jpeg'));
  scenesByKey.set(key, scene);
  return scene;
}
