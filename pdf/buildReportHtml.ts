import { html } from './layout/html';
import { CONTENT_HEIGHT_PX, PAGE_WIDTH_PX } from './layout/pageGeometry';
import { paginate } from './layout/paginate';
import { renderPages } from './renderPages';
import { createReportContext, type ReportInput } from './reportContext';
import { getReportReference, getReportTitle } from './reportIdentity';
import { createChecklistSection } from './sections/checklist';
import { startOnNewPage } from './sections/createSection';
import { createMeasurementSections } from './sections/measurements';
import { createPhotoSection } from './sections/photos';
import { createSummary } from './sections/summary';
import { createSystemSection } from './sections/system';
import { STYLESHEET } from './stylesheet';

export interface ReportDocument {
  html: string;
  pageCount: number;
}

/** A self-contained document of fixed page boxes, for printing and for the preview. */
export function buildReportHtml(input: ReportInput): ReportDocument {
  const { details, images, localization } = input;
  const context = createReportContext(input);
  const summary = createSummary(context);
  const systemSection = createSystemSection(context);
  // A summary that fits keeps the first page to itself. A longer one would leave a gap instead.
  const isSummaryOnePage = paginate(summary, CONTENT_HEIGHT_PX).length === 1;
  const blocks = [
    ...summary,
    ...(isSummaryOnePage ? startOnNewPage(systemSection) : systemSection),
    ...createChecklistSection(context),
    ...createMeasurementSections(context),
    ...startOnNewPage(createPhotoSection(context)),
  ];
  const pages = paginate(blocks, CONTENT_HEIGHT_PX);

  const title = `${getReportTitle(details.report, localization)} ${getReportReference(details.report)}`;
  // A rule embeds the logo once for all pages.
  const logoRule =
    images.logoPngBase64 && `.logo{content:url(data:image/png;base64,${images.logoPngBase64})}`;
  const markup = html`<!doctype html>
<html lang="${localization.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${PAGE_WIDTH_PX}">
<title>${title}</title>
<style>${STYLESHEET}${logoRule}</style>
</head>
<body>${renderPages(pages, context)}</body>
</html>`;
  return { html: markup.toString(), pageCount: pages.length };
}
