import { expect, test } from '@playwright/test';

import { printHtmlToPdf } from '@/dev/printing/printHtmlToPdf';
import { buildReportHtml } from '@/pdf/buildReportHtml';
import { listSamples } from '@/scripts/samplePdfs/listSamples';

import { buildRandomReport } from './pdfLayout/buildRandomReport';
import { findLayoutErrors } from './pdfLayout/findLayoutErrors';
import { readPrintedText } from './pdfLayout/readPrintedText';
import { readPdf } from './support/readPdf';

const SAMPLES = listSamples();
const SEEDS = Array.from({ length: 16 }, (_, index) => index + 1);
/** A 200 × 20 px image, which takes the most room from the header's text. */
const WIDE_LOGO =
  'iVBORw0KGgoAAAANSUhEUgAAAMgAAAAUAQMAAADyauCJAAAAA1BMVEUAAIBKwr76AAAAD0lEQVQoz2NgGAWjgIEBAAIIAAE8uf+zAAAAAElFTkSuQmCC';

function buildDocument(sample) {
  const images = { logoPngBase64: WIDE_LOGO, photoJpegBase64ById: new Map() };
  return buildReportHtml({ ...sample, images });
}

for (const seed of SEEDS) {
  test(`random report ${seed} prints all entered text inside its boxes`, async ({ page }) => {
    const { sample, enteredTexts } = buildRandomReport(seed);
    await page.setContent(buildDocument(sample).html);

    expect(await page.evaluate(findLayoutErrors)).toEqual([]);
    const printedText = await page.evaluate(readPrintedText);
    const lostTexts = enteredTexts.filter((text) => !printedText.includes(text.replace(/\s/g, '')));
    expect(lostTexts).toEqual([]);
  });
}

for (const name of ['residential-de', 'commercial', 'empty-draft']) {
  test(`${name} prints as many pages as its footers state`, async ({ browser }) => {
    const { html, pageCount } = buildDocument(SAMPLES[name]);
    const { pageTexts } = await readPdf(await printHtmlToPdf(browser, html));

    const pageNumbers = pageTexts.map((text) =>
      /(?:Page|Seite) (\d+) \w+ (\d+)/.exec(text)?.slice(1),
    );
    expect(pageNumbers).toEqual(
      Array.from({ length: pageCount }, (_, index) => [`${index + 1}`, `${pageCount}`]),
    );
  });
}

test('markup in a field prints as typed', async ({ browser }) => {
  const remarks = '<1 MΩ </td><img src=x> &amp;';
  const { details } = SAMPLES.residential;
  const sample = {
    ...SAMPLES.residential,
    details: { ...details, report: { ...details.report, remarks } },
  };
  const { pageTexts } = await readPdf(await printHtmlToPdf(browser, buildDocument(sample).html));

  expect(pageTexts[0].normalize()).toContain(remarks);
});

test('the screen shows the pages apart on a dark surface', async ({ page }) => {
  await page.setContent(buildDocument(SAMPLES.residential).html);
  const first = await page.locator('.page').nth(0).boundingBox();
  const second = await page.locator('.page').nth(1).boundingBox();

  expect(second.y).toBeGreaterThan(first.y + first.height);
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(26, 26, 26)');
});
