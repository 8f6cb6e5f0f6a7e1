import type { RowByCollection } from '@/types/edits';
import type { Report, ReportContent, Signature } from '@/types/report';

import type { ColumnType } from './columnValues';

export interface RowByTable extends RowByCollection {
  reports: Report;
  signatures: Signature;
}

export type TableName = keyof RowByTable;
type Columns<Row> = Record<keyof Row, ColumnType>;

export const ORDERED_ROW_COLUMNS = { id: 'plain', reportId: 'plain', sortIndex: 'plain' } as const;

export const REPORT_CONTENT_COLUMNS: Columns<ReportContent> = {
  inspectionType: 'plain',
  inspectionDate: 'plain',
  commissioningDate: 'plain',
  customerName: 'line',
  customerContact: 'line',
  siteStreet: 'line',
  sitePostcode: 'line',
  siteCity: 'line',
  gridRef: 'line',
  peakPowerKwp: 'plain',
  weather: 'line',
  instrumentMake: 'line',
  instrumentModel: 'line',
  instrumentSerial: 'line',
  calibrationDate: 'plain',
  result: 'plain',
  confirmedDefectKeys: 'json',
  remarks: 'remarks',
  nextInspectionDate: 'plain',
};

/** The only source of column names in generated SQL. A column has the name of its field. */
export const TABLE_COLUMNS: { [Table in TableName]: Columns<RowByTable[Table]> } = {
  reports: {
    id: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
    status: 'plain',
    pdfUri: 'plain',
    htmlUri: 'plain',
    pdfPageCount: 'plain',
    ...REPORT_CONTENT_COLUMNS,
  },
  moduleSpecs: {
    ...ORDERED_ROW_COLUMNS,
    manufacturer: 'line',
    model: 'line',
    pmaxW: 'plain',
    vocStcV: 'plain',
    iscStcA: 'plain',
    betaVocPctPerK: 'plain',
    quantity: 'plain',
  },
  inverters: {
    ...ORDERED_ROW_COLUMNS,
    manufacturer: 'line',
    model: 'line',
    serial: 'line',
    ratedAcKw: 'plain',
    mpptCount: 'plain',
  },
  checklistItems: {
    ...ORDERED_ROW_COLUMNS,
    templateKey: 'plain',
    group: 'plain',
    text: 'line',
    verdict: 'plain',
    note: 'note',
  },
  photos: {
    ...ORDERED_ROW_COLUMNS,
    checklistItemId: 'plain',
    fileUri: 'plain',
    caption: 'line',
    takenAt: 'plain',
    widthPx: 'plain',
    heightPx: 'plain',
  },
  strings: {
    ...ORDERED_ROW_COLUMNS,
    inverterId: 'plain',
    mppt: 'plain',
    label: 'line',
    moduleSpecId: 'plain',
    moduleCount: 'plain',
    polarityOk: 'boolean',
    vocV: 'plain',
    iscA: 'plain',
    irradianceWm2: 'plain',
    moduleTempC: 'plain',
    insTestVoltageV: 'plain',
    isTestVoltageChosen: 'boolean',
    insPosMOhm: 'plain',
    insPosIsOverRange: 'boolean',
    insNegMOhm: 'plain',
    insNegIsOverRange: 'boolean',
    earthContinuityOhm: 'plain',
  },
  signatures: {
    id: 'plain',
    reportId: 'plain',
    role: 'plain',
    printedName: 'line',
    svgPath: 'plain',
    viewBox: 'plain',
    signedAt: 'plain',
  },
};
