import type { StringAssessment } from '@/domain/checks/assessStrings';
import { createParagraph } from '@/pdf/layout/blocks';
import { createGraphic } from '@/pdf/layout/content';
import { html, type Html } from '@/pdf/layout/html';
import { measureText } from '@/pdf/layout/measureText';
import { CONTENT_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import type { Block } from '@/pdf/layout/paginate';
import { TEXT_STYLES } from '@/pdf/layout/textStyles';
import type { ReportContext } from '@/pdf/reportContext';
import type { Localization } from '@/utils/localization';

import { renderLabel, renderMarker, type MarkerName } from './chartShapes';
import { createSection } from './createSection';
import { LABEL_GAP_PX, PLOT_HEIGHT_PX, PLOT_WIDTH_PX, renderVocPlot } from './renderVocPlot';
import { splitIntoChunks } from './splitIntoChunks';

const SLOT_WIDTH_PX = { min: 30, max: 80 };
const LEGEND_HEIGHT_PX = 16;
const LEGEND_MARKER_WIDTH_PX = 14;

export function createVocChartSection({ assessments, localization }: ReportContext): Block[] {
  if (assessments.every(({ evaluation }) => evaluation.voc.status === 'not_evaluated')) return [];

  const legend = createParagraph([createGraphic(renderLegend(localization), LEGEND_HEIGHT_PX)], {
    keepsWithNext: true,
  });
  const plots = splitIntoChunks(assessments, getStringsPerPlot(assessments)).map((chunk) =>
    createParagraph([createGraphic(renderVocPlot(chunk, localization), PLOT_HEIGHT_PX)], {
      marginTopPx: 14,
      unsplitHeightPx: PLOT_HEIGHT_PX,
      repeatedBlocks: [legend],
    }),
  );
  return createSection(localization.t('pdf:section.vocChart'), [legend, ...plots], localization);
}

/** As many as the labels allow, spread evenly over the plots. */
function getStringsPerPlot(assessments: StringAssessment[]): number {
  const labelWidthsPx = assessments.map(
    ({ measurement }) => measureText(measurement.label, TEXT_STYLES.small) + LABEL_GAP_PX,
  );
  const slotWidthPx = Math.min(Math.max(SLOT_WIDTH_PX.min, ...labelWidthsPx), SLOT_WIDTH_PX.max);
  const plotCount = Math.ceil(assessments.length / Math.floor(PLOT_WIDTH_PX / slotWidthPx));
  return Math.ceil(assessments.length / plotCount);
}

function renderLegend({ t }: Localization): Html {
  const entries: [MarkerName[], string][] = [
    [['within'], t('pdf:chart.within')],
    [['outside'], t('pdf:chart.outside')],
    [['above', 'below'], t('pdf:chart.beyondAxis')],
    [[], t('pdf:chart.notCompared')],
  ];
  let left = 0;
  const shapes = entries.map(([markerNames, text]) => {
    const markers = markerNames.map((name, index) =>
      renderMarker(name, left + 6 + index * LEGEND_MARKER_WIDTH_PX, 8),
    );
    const textLeft = left + markerNames.length * LEGEND_MARKER_WIDTH_PX + 2;
    left = Math.ceil(textLeft + measureText(text, TEXT_STYLES.small)) + 16;
    return [markers, renderLabel(text, textLeft, 11, 'start')];
  });
  return html`<svg class="legend" viewBox="0 0 ${CONTENT_WIDTH_PX} ${LEGEND_HEIGHT_PX}">${shapes}</svg>`;
}
