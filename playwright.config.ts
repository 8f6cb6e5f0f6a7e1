import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/printing/launchChromium';

const PDF_LAYOUT_SPEC = 'pdfLayout.spec.ts';

// The global setup builds the preview and sets PREVIEW_URL for the workers. To test a running
// preview instead, such as that of `npm run dev`, set PREVIEW_URL beforehand.
const previewUrl = process.env.PREVIEW_URL;
const needsPreview = !previewUrl && process.env.PLAYWRIGHT_NO_SERVER !== '1';

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: needsPreview ? './__tests__/e2e/support/startPreview.ts' : undefined,
  timeout: 240_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromiumPath() } },
  projects: [
    { name: 'pdf', testMatch: PDF_LAYOUT_SPEC },
    {
      name: 'preview',
      testIgnore: PDF_LAYOUT_SPEC,
      fullyParallel: true,
      use: {
        baseURL: previewUrl,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
      },
    },
  ],
});
