import { buildSignableReport } from '@/test/builders';

import { exportPdf } from './support/exportPdf';
import { expect, test } from './support/fixtures';
import {
  createReportWithProfile,
  CUSTOMER,
  enterSystemData,
  inspectVisually,
  measureStrings,
  PHOTO_CAPTION,
  recordResultAndSign,
  REMARKS,
  VOC_BY_LABEL,
} from './support/inspectionSteps';

test('a new user gets from an empty list to a signed PDF, with a reload halfway', async ({
  app,
  page,
}) => {
  await app.openPath('/');
  await createReportWithProfile(app);
  await enterSystemData(app);
  await inspectVisually(app);

  await expect(app.getText(/^Saved$/)).toBeVisible();
  await page.reload();
  await expect(app.getText('26 of 26 assessed, 0 failed')).toBeVisible();

  await measureStrings(app);
  await recordResultAndSign(app);
  const { fileName, text } = await exportPdf(app);

  expect(fileName).toMatch(/^Report_Freiburg_\d{4}-\d{2}-\d{2}\.pdf$/);
  const expectedTexts = [
    ...Object.values(CUSTOMER),
    ...Object.values(VOC_BY_LABEL),
    ...['Daniel Roth', 'Jonas Berger', 'Roth Solartechnik', 'Meterline', 'SN-400', 'VX8-1001'],
    PHOTO_CAPTION,
    REMARKS,
  ];
  for (const expectedText of expectedTexts) expect(text).toContain(expectedText);
  expect(text).not.toContain('DRAFT');
});

test('acceptance check 12: a full report is created and exported without a network request', async ({
  app,
  context,
  baseURL,
}) => {
  const previewHost = new URL(baseURL).host;
  const isExternal = (url) => url.host !== previewHost;
  const attemptedUrls = [];
  await context.route(isExternal, (route) => {
    attemptedUrls.push(route.request().url());
    return route.abort('internetdisconnected');
  });
  await context.routeWebSocket(isExternal, (socket) => {
    attemptedUrls.push(socket.url());
    return socket.close();
  });

  await app.openPath('/');
  await createReportWithProfile(app);
  await enterSystemData(app);
  await inspectVisually(app);
  await measureStrings(app);
  await recordResultAndSign(app);
  const { text } = await exportPdf(app);

  expect(text).toContain(CUSTOMER.customerName);
  expect(attemptedUrls).toEqual([]);
});

test("a draft's PDF has the watermark on every page", async ({ app }) => {
  await app.openReport(buildSignableReport(), '/pdf');

  const { pageTexts } = await exportPdf(app);

  expect(pageTexts.length).toBeGreaterThan(1);
  for (const pageText of pageTexts) expect(pageText).toContain('DRAFT');
});
