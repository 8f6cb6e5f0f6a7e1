import { VOC_TOLERANCE_PCT } from '@/constants/checkLimits';
import type { StringAssessment } from '@/domain/checks/assessStrings';
import type { Comparison } from '@/domain/checks/evaluateString';
import { html, type Html } from '@/pdf/layout/html';
import { measureText } from '@/pdf/layout/measureText';
import { CONTENT_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import { TEXT_STYLES } from '@/pdf/layout/textStyles';
import { shortenText } from '@/pdf/layout/wrapText';
import type { Localization } from '@/utils/localization';

const AXIS_WIDTH_PX = 40;
const AXIS_LIMIT_PCT = 2 * VOC_TOLERANCE_PCT;
const TICKS_PCT = [-2, -1, 0, 1, 2].map((factor) => factor * VOC_TOLERANCE_PCT);
const ZERO_Y_PX = 62;
const PX_PER_PCT = 4.5;
export const PLOT_WIDTH_PX = CONTENT_WIDTH_PX - AXIS_WIDTH_PX;
export const PLOT_HEIGHT_PX = 138;
export const LABEL_GAP_PX = 4;

/** Shapes differ as well as colours. Each is a path relative to its centre. */
const MARKERS = {
  within: { tone: 'ok', path: 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0' },
  outside: { tone: 'error', path: 'm0-5.5l5.5 5.5l-5.5 5.5l-5.5-5.5z' },
  above: { tone: 'error', path: 'm0-5l5.5 9h-11z' },
  below: { tone: 'error', path: 'm0 5l5.5-9h-11z' },
} as const;

export type MarkerName = keyof typeof MARKERS;

function getMarkerName({ status, deviationPct }: Comparison): MarkerName {
  if (deviationPct > AXIS_LIMIT_PCT) return 'above';
  if (deviationPct < -AXIS_LIMIT_PCT) return 'below';
  return status === 'ok' ? 'within' : 'outside';
}

export function renderMarker(name: MarkerName, x: number, y: number): Html {
  const { tone, path } = MARKERS[name];
  return html`<path class="marker ${name} ${tone}" d="M${x} ${y}${path}" />`;
}

export function renderVocPlot(assessments: StringAssessment[], localization: Localization): Html {
  const slotWidthPx = PLOT_WIDTH_PX / assessments.length;
  const maxLabelWidthPx = slotWidthPx - LABEL_GAP_PX;

  function renderPoint(voc: Comparison, x: number): Html {
    const y = getY(Math.min(Math.max(voc.deviationPct, -AXIS_LIMIT_PCT), AXIS_LIMIT_PCT));
    const value = localization.formatDeviation(voc);
    const hasValue = measureText(value, TEXT_STYLES.small) <= slotWidthPx;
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
  const band = html`<path class="band" d="M${AXIS_WIDTH_PX} ${getY(VOC_TOLERANCE_PCT)}H${CONTENT_WIDTH_PX}V${getY(-VOC_TOLERANCE_PCT)}H${AXIS_WIDTH_PX}z" />`;
  return html`<svg viewBox="0 0 ${CONTENT_WIDTH_PX} ${PLOT_HEIGHT_PX}">${[band, TICKS_PCT.map(renderTick), slots]}</svg>`;
}

function renderTick(valuePct: number): Html {
  const y = getY(valuePct);
  const sign = ['−', '', '+'][Math.sign(valuePct) + 1];
  const className = Math.abs(valuePct) === VOC_TOLERANCE_PCT ? 'limit' : 'grid';
  return html`<path class="${className}" d="M${AXIS_WIDTH_PX} ${y}H${CONTENT_WIDTH_PX}" />${renderLabel(`${sign}${Math.abs(valuePct)} %`, AXIS_WIDTH_PX - 6, y + 3, 'end')}`;
}

export function renderLabel(text: string, x: number, y: number, anchor = 'middle'): Html {
  return html`<text class="small" x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

function getY(deviationPct: number): number {
  return Math.round((ZERO_Y_PX - deviationPct * PX_PER_PCT) * 10) / 10;
}
