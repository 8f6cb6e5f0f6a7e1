const POINTS_PER_INCH = 72;
const PAGE_SIZE = { width: `${595 / POINTS_PER_INCH}in`, height: `${842 / POINTS_PER_INCH}in` };

/**
 * Prints as expo-print does on Android: A4, no margins, no JavaScript and no network.
 *
 * @param {import('playwright-core').Browser} browser
 * @param {string} html
 * @returns {Promise<Buffer>}
 */
async function printHtmlToPdf(browser, html) {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ ...PAGE_SIZE, printBackground: true });
  } finally {
    await page.close();
  }
}

module.exports = { printHtmlToPdf };
