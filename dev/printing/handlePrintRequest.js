const { text } = require('node:stream/consumers');

const { launchChromium } = require('./launchChromium');
const { printHtmlToPdf } = require('./printHtmlToPdf');

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/**
 * Answers `POST /print`, whose body is HTML, with a PDF. Passes other requests to `next`.
 *
 * @param {import('node:http').IncomingMessage} request
 * @param {import('node:http').ServerResponse} response
 * @param {() => void} next
 */
async function handlePrintRequest(request, response, next) {
  if (request.method !== 'POST' || request.url !== '/print') return next();
  if (!isFromPreviewPage(request)) {
    response.writeHead(403).end('Host must be a loopback address, and Origin must match it.');
    return;
  }
  try {
    const pdf = await printInNewBrowser(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(error);
    response.writeHead(500).end(String(error));
  }
}

/** The Origin check refuses other websites, and the Host check refuses DNS rebinding. */
function isFromPreviewPage({ headers: { host = '', origin }, socket }) {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress) &&
    LOOPBACK_HOST_PATTERN.test(host) &&
    origin === `http://${host}`
  );
}

async function printInNewBrowser(html) {
  const browser = await launchChromium();
  try {
    return await printHtmlToPdf(browser, html);
  } finally {
    await browser.close();
  }
}

module.exports = { handlePrintRequest };
