import { joinParts } from '@/utils/text';

import { renderLine } from './layout/content';
import { html, type Html } from './layout/html';
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX } from './layout/pageGeometry';
import type { Page, PositionedBlock } from './layout/paginate';
import { TEXT_STYLES } from './layout/textStyles';
import { shortenText } from './layout/wrapText';
import type { ReportContext } from './reportContext';
import { getReportReference, getReportTitle, isDraft } from './reportIdentity';

// Header and footer keep their height by shortening long names. The summary prints them in full.
const COMPANY_WIDTH_PX = 230;
const CUSTOMER_WIDTH_PX = 230;
const CITY_WIDTH_PX = 130;

/** Each page box holds its own header, footer and watermark, because WebKit repeats nothing. */
export function renderPages(pages: Page[], context: ReportContext): Html[] {
  const { details, localization } = context;
  const { report } = details;
  const { t } = localization;
  const reference = t('pdf:reference', { reference: getReportReference(report) });
  const header = renderHeader(reference, context);
  const watermark = isDraft(report) && renderWatermark(t('pdf:draft'));
  const footerText = joinParts([
    shortenText(report.customerName, TEXT_STYLES.detail, CUSTOMER_WIDTH_PX),
    shortenText(report.siteCity, TEXT_STYLES.detail, CITY_WIDTH_PX),
    localization.formatDate(report.inspectionDate),
    reference,
  ]);

  return pages.map((page, index) => {
    const pageNumber = t('pdf:pageNumber', { number: index + 1, total: pages.length });
    const main = html`<main>${page.map(renderBlock)}</main>`;
    const footer = html`<footer>${[renderLine('detail', footerText), renderLine('detail', pageNumber)]}</footer>`;
    return html`<section class="page">${[header, main, footer, watermark]}</section>`;
  });
}

function renderHeader(reference: string, context: ReportContext): Html {
  const { details, profile, images, localization } = context;
  const { report } = details;
  const { t } = localization;
  const title = [
    renderLine('title', getReportTitle(report, localization)),
    renderLine(
      'label',
      joinParts([t(`inspectionType.${report.inspectionType}`), t('pdf:standard')]),
    ),
  ];
  const issuer = [
    renderLine('strong', shortenText(profile.company, TEXT_STYLES.strong, COMPANY_WIDTH_PX)),
    renderLine('label', joinParts([isDraft(report) && t('pdf:draft'), reference])),
  ];
  const logo = images.logoPngBase64 !== null && html`<div class="logo"></div>`;
  return html`<header><div>${title}</div><div class="issuer right">${issuer}</div>${logo}</header>`;
}

function renderBlock({ block, topPx, isRepeated }: PositionedBlock): Html {
  const style = `top:${topPx}px;height:${block.heightPx}px`;
  return html`<div class="block${isRepeated && ' repeated'}" style="${style}">${block.render()}</div>`;
}

function renderWatermark(text: string): Html {
  const transform = `translate(${PAGE_WIDTH_PX / 2} ${PAGE_HEIGHT_PX / 2}) rotate(-38)`;
  return html`<svg class="watermark"><text transform="${transform}" y="50">${text}</text></svg>`;
}
