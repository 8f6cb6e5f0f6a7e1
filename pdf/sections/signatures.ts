import { SIGNATURE_STROKE_WIDTH } from '@/domain/signaturePath';
import { SIGNATURE_ROLES } from '@/domain/workflow/signing';
import { createHeading, createParagraph } from '@/pdf/layout/blocks';
import { createGraphic, createText, type Content } from '@/pdf/layout/content';
import { createRow } from '@/pdf/layout/createRow';
import { html } from '@/pdf/layout/html';
import { HALF_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';
import type { SignatureRole } from '@/types/report';
import { formatUtcOffset } from '@/utils/formatter';

const DRAWING_HEIGHT_PX = 108;

/** The statement and both signatures always share a page. */
export function createSignatureSection(context: ReportContext): Block[] {
  const { t } = context.localization;
  const cells = SIGNATURE_ROLES.map((role) => ({
    widthPx: HALF_WIDTH_PX,
    contents: createSignature(role, context),
  }));
  return [
    createHeading([t('pdf:section.signatures')]),
    createParagraph([createText(t('signing.statement'), 'prose')], { keepsWithNext: true }),
    createRow(cells, { marginTopPx: 4, unsplitHeightPx: 400 }),
  ];
}

function createSignature(role: SignatureRole, { details, localization }: ReportContext): Content[] {
  const { t, formatDateTime } = localization;
  const signature = details.signatures.find((candidate) => candidate.role === role);
  if (!signature) {
    return [
      createGraphic(html`<svg></svg>`, DRAWING_HEIGHT_PX, 'signature'),
      createText(t(`role.${role}`), 'strong'),
      createText(t('pdf:signatures.unsigned'), 'detail'),
    ];
  }

  const { viewBox, svgPath, printedName, signedAt } = signature;
  const drawing = html`<svg viewBox="${viewBox}" preserveAspectRatio="xMinYMax"><path d="${svgPath}" stroke-width="${SIGNATURE_STROKE_WIDTH}" /></svg>`;
  const time = `${formatDateTime(signedAt)} (${formatUtcOffset(signedAt)})`;
  return [
    createGraphic(drawing, DRAWING_HEIGHT_PX, 'signature'),
    createText(`${printedName.trim()}, ${t(`role.${role}`)}`, 'strong'),
    createText(t('pdf:signatures.signed', { time }), 'detail'),
  ];
}
