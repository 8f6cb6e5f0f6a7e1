import { buildReportHtml } from '@/pdf/buildReportHtml';
import { buildLocalization, buildProfile } from '@/test/builders';

/** The text of `markup`, still escaped, with single spaces between its elements. */
export function extractText(markup) {
  return markup
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

export function renderReport(details, { images = {}, ...input } = {}) {
  const document = buildReportHtml({
    details,
    profile: buildProfile(),
    localization: buildLocalization(),
    images: { logoPngBase64: null, photoJpegBase64ById: new Map(), ...images },
    ...input,
  });
  const pages = document.html.split('<section class="page">').slice(1);
  const pageTexts = pages.map(extractText);
  return { ...document, pages, pageTexts, text: pageTexts.join(' ') };
}

export function buildRows(rowCount, buildRow) {
  return Array.from({ length: rowCount }, (_, sortIndex) =>
    buildRow({ id: `row-${sortIndex}`, sortIndex }),
  );
}
