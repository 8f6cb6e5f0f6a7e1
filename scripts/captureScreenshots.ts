import { startProductionPreview } from './preview/startProductionPreview';
import { captureStates, listScreenshots } from './screenshots/captureStates';

async function captureScreenshots(outputDirectory: string, nameFilter: string): Promise<void> {
  const screenshots = listScreenshots(nameFilter);
  if (screenshots.length === 0) throw new Error(`No screenshot name contains "${nameFilter}".`);

  const preview = await startProductionPreview();
  try {
    const failedNames = await captureStates(screenshots, preview.url, outputDirectory);
    if (failedNames.length > 0) throw new Error(`Screenshots failed: ${failedNames.join(', ')}`);
  } finally {
    await preview.close();
  }
}

const [outputDirectory = 'output/screenshots', nameFilter = ''] = process.argv.slice(2);
captureScreenshots(outputDirectory, nameFilter).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
