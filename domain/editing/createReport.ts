import { CHECKLIST_GROUPS } from '@/constants/checklist';
import checklistTemplate from '@/constants/checklistTemplate.json';
import { toCalendarDate } from '@/domain/dates';
import { pickInstrument } from '@/domain/workflow/profile';
import type { Language } from '@/types/profile';
import type { ChecklistItem, Instrument, OrderedRow, ReportDetails } from '@/types/report';

export interface NewReportOptions {
  now: Date;
  language: Language;
  instrument: Instrument;
  generateId(): string;
}

export function createReport(options: NewReportOptions): ReportDetails {
  const id = options.generateId();
  const createdAt = options.now.toISOString();
  return {
    report: {
      id,
      createdAt,
      updatedAt: createdAt,
      status: 'draft',
      inspectionType: 'initial',
      inspectionDate: toCalendarDate(options.now),
      commissioningDate: null,
      customerName: '',
      customerContact: '',
      siteStreet: '',
      sitePostcode: '',
      siteCity: '',
      gridRef: null,
      peakPowerKwp: null,
      weather: '',
      ...pickInstrument(options.instrument),
      result: 'none',
      confirmedDefectKeys: [],
      remarks: '',
      nextInspectionDate: null,
      pdfUri: null,
      htmlUri: null,
      pdfPageCount: null,
    },
    moduleSpecs: [],
    inverters: [],
    checklistItems: createChecklist(id, options),
    photos: [],
    strings: [],
    signatures: [],
  };
}

/** A new report with the system data of `source`. */
export function duplicateReport(source: ReportDetails, options: NewReportOptions): ReportDetails {
  const details = createReport(options);
  const copyRow = <Row extends OrderedRow>(row: Row): Row => ({
    ...row,
    id: options.generateId(),
    reportId: details.report.id,
  });
  return {
    ...details,
    report: {
      ...details.report,
      inspectionType: source.report.inspectionType,
      commissioningDate: source.report.commissioningDate,
      customerName: source.report.customerName,
      customerContact: source.report.customerContact,
      siteStreet: source.report.siteStreet,
      sitePostcode: source.report.sitePostcode,
      siteCity: source.report.siteCity,
      gridRef: source.report.gridRef,
      peakPowerKwp: source.report.peakPowerKwp,
    },
    moduleSpecs: source.moduleSpecs.map(copyRow),
    inverters: source.inverters.map(copyRow),
  };
}

function createChecklist(reportId: string, options: NewReportOptions): ChecklistItem[] {
  return CHECKLIST_GROUPS.flatMap((group) =>
    checklistTemplate
      .filter((entry) => entry.group === group)
      .map((entry) => ({ ...entry, group })),
  ).map(({ templateKey, group, text }, sortIndex) => ({
    id: options.generateId(),
    reportId,
    sortIndex,
    templateKey,
    group,
    text: text[options.language],
    verdict: 'unset',
    note: '',
  }));
}
