import {
  ISC_TOLERANCE_PCT,
  MIN_INSULATION_MOHM,
  MIN_ISC_IRRADIANCE_WM2,
  TEST_VOLTAGES,
  VOC_TOLERANCE_PCT,
} from '@/constants/checkLimits';
import { createParagraph } from '@/pdf/layout/blocks';
import { createText } from '@/pdf/layout/content';
import { createRow } from '@/pdf/layout/createRow';
import { createTable } from '@/pdf/layout/createTable';
import { CONTENT_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';
import { getInverterName } from '@/utils/describeEquipment';
import type { Localization } from '@/utils/localization';

import { createSection, getSectionTitle, markAsContinued } from './createSection';
import { defineStringColumns } from './stringColumns';
import { createVocChartSection } from './vocChart';

const LIMIT_LABEL_WIDTH_PX = 150;

export function createMeasurementSections(context: ReportContext): Block[] {
  const { details, assessments, localization } = context;
  const { t } = localization;
  const title = getSectionTitle('measurements', localization);
  const weatherText = details.report.weather.trim() || t('common.notRecorded');
  const weather = createParagraph([createText(`${t('field.weather')}: ${weatherText}`)], {
    keepsWithNext: true,
  });
  if (assessments.length === 0) {
    const notice = createParagraph([createText(t('pdf:strings.none'))]);
    return createSection(title, [weather, notice], localization);
  }

  const legend = createParagraph([createText(t('pdf:strings.legend'), 'small')]);
  return [
    ...createSection(title, [weather, ...createStringTable(context), legend], localization),
    ...createVocChartSection(context),
    ...createSection(t('pdf:section.limits'), createLimits(localization), localization),
  ];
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
    isHighlighted: ({ status }) => status === 'flagged',
  });
}

function createLimits({ t, formatNumber }: Localization): Block[] {
  const values = {
    vocTolerance: VOC_TOLERANCE_PCT,
    iscTolerance: ISC_TOLERANCE_PCT,
    minIrradiance: MIN_ISC_IRRADIANCE_WM2,
    insulationMinimums: TEST_VOLTAGES.map((voltage) =>
      t('pdf:limits.minimum', { voltage, minimum: formatNumber(MIN_INSULATION_MOHM[voltage]) }),
    ).join(', '),
  };
  const checkNames = ['voc', 'isc', 'insulation', 'polarity', 'continuity'] as const;
  return checkNames.map((checkName, index) => {
    const label = createText(t(`pdf:limits.${checkName}.label`), 'caption');
    const rule = createText(t(`pdf:limits.${checkName}.rule`, values), 'detail');
    return createRow(
      [
        { widthPx: LIMIT_LABEL_WIDTH_PX, contents: [label] },
        { widthPx: CONTENT_WIDTH_PX - LIMIT_LABEL_WIDTH_PX, contents: [rule] },
      ],
      { className: 'ruled', paddingYPx: 4, keepsWithNext: index < checkNames.length - 1 },
    );
  });
}
