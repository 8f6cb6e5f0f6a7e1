import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/printing/launchChromium';

const PREVIEW_URL = 'http://localhost:8181';
const PDF_LAYOUT_SPEC = 'pdfLayout.spec.ts';

const previewServer = {
  command: 'npm run dev',
  url: PREVIEW_URL,
  reuseExistingServer: !process.env.CI,
  timeout: 180_000,
};

export default defineConfig({
  testDir: '__tests__/e2e',
  // The first page load includes Metro's cold build.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromiumPath() } },
  projects: [
    { name: 'pdf', testMatch: PDF_LAYOUT_SPEC },
    {
      name: 'preview',
      testIgnore: PDF_LAYOUT_SPEC,
      use: { baseURL: PREVIEW_URL, viewport: { width: 390, height: 844 }, locale: 'en-GB' },
    },
  ],
  webServer: process.env.PLAYWRIGHT_NO_SERVER === '1' ? undefined : previewServer,
});
