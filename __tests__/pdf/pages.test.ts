import {
  buildCompletedReport,
  buildLocalization,
  buildPhoto,
  buildSignableReport,
  buildSignature,
  GERMAN_LOCALE,
} from '@/test/builders';

import { buildRows, renderReport } from './support/renderReport';

const countMatches = (text, pattern) => text.split(pattern).length - 1;

test('every page has the company, the reference and its number', () => {
  const { pageTexts, pageCount } = renderReport(buildCompletedReport());
  expect(pageTexts).toHaveLength(pageCount);
  pageTexts.forEach((text, index) => {
    expect(text).toContain('Roth Solartechnik GmbH Report 7F3A-21C9');
    expect(text).toContain(`Page ${index + 1} of ${pageCount}`);
  });
});

test('a report with one signature has the watermark on every page', () => {
  const { pages } = renderReport(buildSignableReport({ signatures: [buildSignature()] }));
  for (const page of pages) expect(page).toMatch(/class="watermark".*>DRAFT</);
});

test('a completed report is nowhere called a draft', () => {
  expect(renderReport(buildCompletedReport()).text).not.toMatch(/draft/i);
});

test('the logo is embedded once', () => {
  const { html } = renderReport(buildCompletedReport(), { images: { logoPngBase64: 'TG9nbw==' } });
  expect(countMatches(html, 'TG9nbw==')).toBe(1);
});

test('the document refers to nothing outside itself', () => {
  const details = buildCompletedReport({ photos: [buildPhoto()] });
  const images = { logoPngBase64: 'AAAA', photoJpegBase64ById: new Map([['photo-1', 'BBBB']]) };
  expect(renderReport(details, { images }).html).not.toMatch(
    /(src="|href="|url\()(?!data:)|<script|@import/,
  );
});

test('the stylesheet survives escaping', () => {
  const { html } = renderReport(buildCompletedReport());
  expect(html.slice(html.indexOf('<style>'), html.indexOf('</style>'))).not.toContain('&');
});

test('a German report uses German words and numbers', () => {
  const details = buildCompletedReport({ report: { peakPowerKwp: 9.68 } });
  const { text } = renderReport(details, { localization: buildLocalization(GERMAN_LOCALE) });
  expect(text).toContain('Anlagendaten 9,68 kWp');
});

test('a periodic inspection is not titled an acceptance', () => {
  const { text } = renderReport(buildCompletedReport({ report: { inspectionType: 'periodic' } }));
  expect(text).not.toContain('acceptance');
});

test('a page holds four photos', () => {
  const { pages } = renderReport(buildCompletedReport({ photos: buildRows(9, buildPhoto) }));
  expect(pages.slice(-3).map((page) => countMatches(page, 'class="frame"'))).toEqual([4, 4, 1]);
});

test('a photo without a file keeps its caption, item and time', () => {
  const { text } = renderReport(
    buildCompletedReport({ photos: [buildPhoto({ caption: 'Roof' })] }),
  );
  expect(text).toContain(
    'photo unavailable Photo 1 · Roof Check item 1: Modules undamaged and installed as planned 8 Jan 2027, 10:15',
  );
});
