import type { StringAssessment } from '@/domain/checks/assessStrings';
import { createText } from '@/pdf/layout/content';
import { CELL_PADDING_PX, type Column } from '@/pdf/layout/createTable';
import { TEXT_STYLES } from '@/pdf/layout/textStyles';
import { wrapText } from '@/pdf/layout/wrapText';
import type { ModuleSpec } from '@/types/report';
import type { Localization } from '@/utils/localization';

import {
  createComparedReading,
  createDeviation,
  createInsulation,
  createPolarity,
  createStringStatus,
} from './stringCells';
import { createValue } from './values';

type StringColumn = Column<StringAssessment>;

const LABEL_WIDTH_PX = 62;

/** A label that needs more than one line of its column prints above the row instead. */
export function getLongLabel({ measurement: { label } }: StringAssessment): string | null {
  const lines = wrapText(label, TEXT_STYLES.strong, LABEL_WIDTH_PX - 2 * CELL_PADDING_PX);
  return lines.length > 1 ? label : null;
}

export function defineStringColumns(moduleSpecs: ModuleSpec[], localization: Localization) {
  const { t, formatExpectedVoc, formatExpectedIsc } = localization;
  const expected = t('pdf:strings.expected');
  const describeModuleType = (moduleSpec: ModuleSpec) =>
    moduleSpecs.length > 1
      ? t('pdf:strings.moduleType', { number: moduleSpecs.indexOf(moduleSpec) + 1 })
      : '';

  const columns: StringColumn[] = [
    {
      title: t('string.title'),
      widthPx: LABEL_WIDTH_PX,
      getContents: (row) => [
        ...(getLongLabel(row) ? [] : [createValue(row.measurement.label, localization, 'strong')]),
        createText(`MPPT\u00A0${row.measurement.mppt}`, 'small'),
      ],
    },
    defineNumber(t('pdf:strings.modules'), '', 52, ({ measurement, moduleSpec }) => [
      createValue(measurement.moduleCount, localization),
      createText(describeModuleType(moduleSpec), 'small'),
    ]),
    defineNumber(t('pdf:strings.polarity'), '', 60, (row) => createPolarity(row, localization)),
    defineNumber('G', 'W/m²', 46, ({ measurement }) => [
      createValue(measurement.irradianceWm2, localization),
    ]),
    defineNumber('T', '°C', 46, ({ measurement }) => [
      createValue(measurement.moduleTempC, localization),
    ]),
    defineNumber(t('pdf:strings.voc'), expected, 54, ({ measurement, evaluation }) =>
      createComparedReading(measurement.vocV, evaluation.voc, formatExpectedVoc, localization),
    ),
    defineNumber('Δ', '%', 46, ({ evaluation }) => createDeviation(evaluation.voc, localization)),
    defineNumber(t('pdf:strings.isc'), expected, 54, ({ measurement, evaluation }) =>
      createComparedReading(measurement.iscA, evaluation.isc, formatExpectedIsc, localization),
    ),
    defineNumber('Δ', '%', 46, ({ evaluation }) => createDeviation(evaluation.isc, localization)),
    defineNumber('Riso +', 'MΩ', 48, (row) => createInsulation('positive', row, localization)),
    defineNumber('Riso −', 'MΩ', 48, (row) => createInsulation('negative', row, localization)),
    defineNumber('RPE', 'Ω', 46, ({ measurement }) => [
      createValue(measurement.earthContinuityOhm, localization),
    ]),
    {
      title: t('pdf:strings.status'),
      widthPx: 90,
      paddingXPx: 10,
      getContents: (row) => createStringStatus(row, localization),
    },
  ];
  return columns;
}

function defineNumber(
  title: string,
  subtitle: string,
  widthPx: number,
  getContents: StringColumn['getContents'],
): StringColumn {
  return { title, subtitle, widthPx, getContents, isNumeric: true };
}
