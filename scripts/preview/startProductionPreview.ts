import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../release/runExpo';
import { servePreview, type PreviewServer } from './servePreview';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

/** Builds the preview for production and serves it on a free loopback port. */
export async function startProductionPreview(): Promise<PreviewServer> {
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'helioproof-preview-'));
  const removeExport = () => rm(exportDirectory, { recursive: true, force: true });
  try {
    runExpo(['export', '--platform', 'web', '--output-dir', exportDirectory, DEV_DIRECTORY]);
    const server = await servePreview(exportDirectory);
    return { url: server.url, close: () => server.close().finally(removeExport) };
  } catch (error) {
    await removeExport();
    throw error;
  }
}
