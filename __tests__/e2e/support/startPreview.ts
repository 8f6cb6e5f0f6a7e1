import { startProductionPreview } from '@/scripts/preview/startProductionPreview';

/** Global setup. Playwright calls the returned function after the last test. */
export default async function startPreview() {
  const preview = await startProductionPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
