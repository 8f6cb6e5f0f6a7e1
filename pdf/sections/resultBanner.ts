import type { Tone } from '@/constants/theme';
import { getOverrideStatus } from '@/domain/workflow/defects';
import { createStatus, createText } from '@/pdf/layout/content';
import { createRow } from '@/pdf/layout/createRow';
import { CONTENT_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';
import type { InspectionResult } from '@/types/report';

import { createValue, formatOptionalDate } from './values';

const NEXT_INSPECTION_WIDTH_PX = 240;
const PADDING_PX = 18;
const RESULT_TONES: Record<InspectionResult, Tone> = {
  none: 'neutral',
  passed: 'ok',
  passed_with_defects: 'warning',
  failed: 'error',
};

export function createResultBanner(context: ReportContext): Block[] {
  const { details, localization } = context;
  const { t } = localization;
  const { result, nextInspectionDate } = details.report;
  const tone = RESULT_TONES[result];
  const banner = createRow(
    [
      {
        widthPx: CONTENT_WIDTH_PX - NEXT_INSPECTION_WIDTH_PX,
        paddingXPx: PADDING_PX,
        contents: [
          createText(t('pdf:summary.result')),
          createStatus(t(`result.${result}`), tone, 'display'),
        ],
      },
      {
        widthPx: NEXT_INSPECTION_WIDTH_PX,
        paddingXPx: PADDING_PX,
        className: 'right lowered',
        contents: [
          createText(t('pdf:summary.nextInspection')),
          createValue(formatOptionalDate(nextInspectionDate, localization), localization, 'figure'),
        ],
      },
    ],
    { className: `panel ${tone}`, paddingYPx: 14 },
  );
  return [banner, ...createOverrideNote(context)];
}

function createOverrideNote({ details, defects, localization: { t } }: ReportContext): Block[] {
  const status = getOverrideStatus(details.report, defects);
  if (status === 'none') return [];
  const key = status === 'confirmed' ? 'signing.overrideNote' : 'pdf:summary.overrideUnconfirmed';
  const contents = [createStatus(t(key, { count: defects.length }), 'warning', 'strong')];
  return [
    createRow([{ widthPx: CONTENT_WIDTH_PX, paddingXPx: PADDING_PX, contents }], {
      className: 'panel warning',
      marginTopPx: 8,
      paddingYPx: 8,
    }),
  ];
}
