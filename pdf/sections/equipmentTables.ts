import { createParagraph } from '@/pdf/layout/blocks';
import { createText } from '@/pdf/layout/content';
import { createTable, type Column } from '@/pdf/layout/createTable';
import type { Block } from '@/pdf/layout/paginate';
import type { Inverter, ModuleSpec } from '@/types/report';
import type { Localization } from '@/utils/localization';

import { createValue } from './values';

interface FieldColumn<Row> extends Omit<Column<Row>, 'getContents'> {
  getValue(row: Row): string | number | null;
}

export function createModuleTable(moduleSpecs: ModuleSpec[], localization: Localization): Block[] {
  const { t } = localization;
  return createEquipmentTable(t('pdf:system.moduleType'), moduleSpecs, localization, [
    defineNumber(t('field.quantity'), 54, (row) => row.quantity),
    defineNumber('Pmax (W)', 64, (row) => row.pmaxW),
    defineNumber(t('pdf:system.vocStc'), 78, (row) => row.vocStcV),
    defineNumber(t('pdf:system.iscStc'), 74, (row) => row.iscStcA),
    defineNumber(t('pdf:system.beta'), 80, (row) => row.betaVocPctPerK),
  ]);
}

export function createInverterTable(inverters: Inverter[], localization: Localization): Block[] {
  const { t } = localization;
  return createEquipmentTable(t('pdf:system.inverter'), inverters, localization, [
    { title: t('field.serial'), widthPx: 138, getValue: (row) => row.serial },
    defineNumber(`${t('field.ratedAcKw')} (kW)`, 132, (row) => row.ratedAcKw),
    defineNumber(t('field.mpptCount'), 80, (row) => row.mpptCount),
  ]);
}

function defineNumber<Row>(title: string, widthPx: number, getValue: (row: Row) => number | null) {
  return { title, widthPx, getValue, isNumeric: true };
}

function createEquipmentTable<Row extends ModuleSpec | Inverter>(
  title: string,
  rows: Row[],
  localization: Localization,
  ratingColumns: FieldColumn<Row>[],
): Block[] {
  const { t } = localization;
  if (rows.length === 0) {
    return [createParagraph([createText(`${title}: ${t('common.notRecorded')}`)])];
  }
  const fieldColumns: FieldColumn<Row>[] = [
    { title, widthPx: 90, getValue: (row) => rows.indexOf(row) + 1 },
    { title: t('field.manufacturer'), widthPx: 118, getValue: (row) => row.manufacturer },
    { title: t('field.model'), widthPx: 140, getValue: (row) => row.model },
    ...ratingColumns,
  ];
  const columns = fieldColumns.map((column) => ({
    ...column,
    getContents: (row: Row) => [createValue(column.getValue(row), localization)],
  }));
  return createTable({ columns, groups: [{ items: rows }] });
}
