import { VOC_TOLERANCE_PCT } from '@/constants/checkLimits';
import type { StringAssessment } from '@/domain/checks/assessStrings';
import type { Comparison } from '@/domain/checks/evaluateString';
import { html, type Html } from '@/pdf/layout/html';
import { measureText } from '@/pdf/layout/measureText';
import { CONTENT_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import { TEXT_STYLES } from '@/pdf/layout/textStyles';
import { shortenText } from '@/pdf/layout/wrapText';
import type { Localization } from '@/utils/localization';

import { renderLabel, renderMarker, type MarkerName } from './chartShapes';

const AXIS_WIDTH_PX = 40;
const AXIS_LIMIT_PCT = 2 * VOC_TOLERANCE_PCT;
const TICKS = [
  { valuePct: AXIS_LIMIT_PCT, sign: '+', className: 'grid' },
  { valuePct: VOC_TOLERANCE_PCT, sign: '+', className: 'limit' },
  { valuePct: 0, sign: '', className: 'zero' },
  { valuePct: -VOC_TOLERANCE_PCT, sign: '−', className: 'limit' },
  { valuePct: -AXIS_LIMIT_PCT, sign: '−', className: 'grid' },
];
const ZERO_Y_PX = 68;
const PX_PER_PCT = 5;
export const PLOT_WIDTH_PX = CONTENT_WIDTH_PX - AXIS_WIDTH_PX;
export const PLOT_HEIGHT_PX = 152;
export const LABEL_GAP_PX = 4;

export function renderVocPlot(assessments: StringAssessment[], localization: Localization): Html {
  const slotWidthPx = PLOT_WIDTH_PX / assessments.length;
  const maxLabelWidthPx = slotWidthPx - LABEL_GAP_PX;

  function renderPoint(voc: Comparison, x: number): Html {
    const y = getY(Math.min(Math.max(voc.deviationPct, -AXIS_LIMIT_PCT), AXIS_LIMIT_PCT));
    const value = localization.formatDeviation(voc);
    const hasValue =
      voc.status === 'flagged' && measureText(value, TEXT_STYLES.small) <= slotWidthPx;
    return html`<path class="stem" d="M${x} ${ZERO_Y_PX}V${y}" />${[
      renderMarker(getMarkerName(voc), x, y),
      hasValue && renderLabel(value, x, y + (voc.deviationPct < 0 ? 15 : -8)),
    ]}`;
  }

  const slots = assessments.map(({ measurement, evaluation: { voc } }, index) => {
    const x = Math.round(AXIS_WIDTH_PX + (index + 0.5) * slotWidthPx);
    const label = shortenText(measurement.label, TEXT_STYLES.small, maxLabelWidthPx);
    return [
      voc.status !== 'not_evaluated' && renderPoint(voc, x),
      renderLabel(label, x, PLOT_HEIGHT_PX - 3),
    ];
  });
  const viewBox = `0 0 ${CONTENT_WIDTH_PX} ${PLOT_HEIGHT_PX}`;
  return html`<svg class="plot" viewBox="${viewBox}">${[renderAxis(), slots]}</svg>`;
}

function renderAxis(): Html[] {
  const traceLine = (valuePct: number) => `M${AXIS_WIDTH_PX} ${getY(valuePct)}h${PLOT_WIDTH_PX}`;
  const band = `${traceLine(VOC_TOLERANCE_PCT)}V${getY(-VOC_TOLERANCE_PCT)}H${AXIS_WIDTH_PX}z`;
  return [
    html`<path class="band" d="${band}" />`,
    ...TICKS.flatMap(({ valuePct, sign, className }) => [
      html`<path class="${className}" d="${traceLine(valuePct)}" />`,
      renderLabel(`${sign}${Math.abs(valuePct)} %`, AXIS_WIDTH_PX - 6, getY(valuePct) + 3, 'end'),
    ]),
  ];
}

function getMarkerName({ status, deviationPct }: Comparison): MarkerName {
  if (deviationPct > AXIS_LIMIT_PCT) return 'above';
  if (deviationPct < -AXIS_LIMIT_PCT) return 'below';
  return status === 'ok' ? 'within' : 'outside';
}

function getY(deviationPct: number): number {
  return Math.round((ZERO_Y_PX - deviationPct * PX_PER_PCT) * 10) / 10;
}
