import { createParagraph } from '@/pdf/layout/blocks';
import { createText } from '@/pdf/layout/content';
import { createTable } from '@/pdf/layout/createTable';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';
import { getInverterName } from '@/utils/describeEquipment';
import { joinParts } from '@/utils/text';

import { createSection, getSectionTitle, markAsContinued } from './createSection';
import { createLimits } from './limits';
import { defineStringColumns, getLongLabel } from './stringColumns';
import { getInstrumentName } from './values';
import { createVocChartSection } from './vocChart';

export function createMeasurementSections(context: ReportContext): Block[] {
  const { assessments, localization } = context;
  const { t } = localization;
  const title = getSectionTitle('measurements', localization);
  const conditions = createConditions(context);
  if (assessments.length === 0) {
    const notice = createParagraph([createText(t('pdf:strings.none'))]);
    return createSection(title, [conditions, notice], localization);
  }

  const legend = createParagraph([createText(t('pdf:strings.legend'), 'small')]);
  return [
    ...createSection(title, [conditions, ...createStringTable(context), legend], localization),
    ...createVocChartSection(context),
    ...createSection(t('pdf:section.limits'), createLimits(localization), localization),
  ];
}

function createConditions({ details: { report }, localization: { t } }: ReportContext): Block {
  const serial = report.instrumentSerial.trim();
  const instrument = joinParts([getInstrumentName(report), serial && `SN\u00A0${serial}`], ', ');
  const text = joinParts([
    `${t('field.weather')}: ${report.weather.trim() || t('common.notRecorded')}`,
    `${t('pdf:summary.instrument')}: ${instrument || t('common.notRecorded')}`,
  ]);
  return createParagraph([createText(text)], { keepsWithNext: true });
}

function createStringTable({ details, assessments, localization }: ReportContext): Block[] {
  const groups = details.inverters.map((inverter, index) => {
    const number = index + 1;
    return {
      title: {
        text: getInverterName(inverter, number, localization),
        continuedText: markAsContinued(
          localization.t('inverter.numbered', { number }),
          localization,
        ),
      },
      items: assessments.filter(({ measurement }) => measurement.inverterId === inverter.id),
    };
  });
  return createTable({
    columns: defineStringColumns(details.moduleSpecs, localization),
    groups,
    getCaption: getLongLabel,
    isHighlighted: ({ status }) => status === 'flagged',
  });
}
