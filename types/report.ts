/** Local calendar date as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** ISO 8601 instant in UTC. Sorts chronologically as text. */
export type UtcTimestamp = string;
/** ISO 8601 local time with its UTC offset, such as `2027-01-08T14:32:00+01:00`. */
export type LocalTimestamp = string;
/** File path relative to the document directory, whose absolute location changes on iOS updates. */
export type RelativePath = string;

export type ReportStatus = 'draft' | 'completed';
export type InspectionType = 'initial' | 'periodic';
export type InspectionResult = 'none' | 'passed' | 'passed_with_defects' | 'failed';
export type ChecklistGroup = 'dc' | 'ac' | 'protection' | 'labelling';
export type Verdict = 'unset' | 'pass' | 'fail' | 'na';
export type TestVoltage = 250 | 500 | 1000;
export type SignatureRole = 'inspector' | 'customer';

export interface Instrument {
  instrumentMake: string;
  instrumentModel: string;
  instrumentSerial: string;
  calibrationDate: CalendarDate | null;
}

/** The fields of a report that the inspector edits. */
export interface ReportContent extends Instrument {
  inspectionType: InspectionType;
  inspectionDate: CalendarDate;
  commissioningDate: CalendarDate | null;
  customerName: string;
  customerContact: string;
  siteStreet: string;
  sitePostcode: string;
  siteCity: string;
  gridRef: string | null;
  peakPowerKwp: number | null;
  weather: string;
  result: InspectionResult;
  /** Keys of the defects despite which the inspector confirmed the result "Passed". */
  confirmedDefectKeys: string[];
  remarks: string;
  nextInspectionDate: CalendarDate | null;
}

export interface Report extends ReportContent {
  id: string;
  createdAt: UtcTimestamp;
  updatedAt: UtcTimestamp;
  status: ReportStatus;
  /** The final files. All three fields are set together, on a completed report only. */
  pdfUri: RelativePath | null;
  htmlUri: RelativePath | null;
  pdfPageCount: number | null;
}

export type ReportSummary = Pick<
  Report,
  | 'id'
  | 'status'
  | 'result'
  | 'customerName'
  | 'siteStreet'
  | 'sitePostcode'
  | 'siteCity'
  | 'inspectionDate'
  | 'peakPowerKwp'
>;

export interface OrderedRow {
  id: string;
  reportId: string;
  sortIndex: number;
}

export interface ModuleSpec extends OrderedRow {
  manufacturer: string;
  model: string;
  pmaxW: number | null;
  vocStcV: number | null;
  iscStcA: number | null;
  betaVocPctPerK: number | null;
  quantity: number | null;
}

export interface Inverter extends OrderedRow {
  manufacturer: string;
  model: string;
  serial: string;
  ratedAcKw: number | null;
  mpptCount: number | null;
}

export interface ChecklistItem extends OrderedRow {
  /** `CUSTOM_TEMPLATE_KEY` for an item that the inspector added. */
  templateKey: string;
  group: ChecklistGroup;
  text: string;
  verdict: Verdict;
  note: string;
}

export interface Photo extends OrderedRow {
  checklistItemId: string;
  fileUri: RelativePath;
  caption: string;
  takenAt: LocalTimestamp;
  widthPx: number;
  heightPx: number;
}

export interface StringMeasurement extends OrderedRow {
  inverterId: string;
  mppt: number;
  label: string;
  moduleSpecId: string;
  moduleCount: number | null;
  polarityOk: boolean | null;
  vocV: number | null;
  iscA: number | null;
  irradianceWm2: number | null;
  moduleTempC: number | null;
  insTestVoltageV: TestVoltage;
  /** While false, `insTestVoltageV` follows the recommendation for the system voltage. */
  isTestVoltageChosen: boolean;
  insPosMOhm: number | null;
  insPosIsOverRange: boolean;
  insNegMOhm: number | null;
  insNegIsOverRange: boolean;
  earthContinuityOhm: number | null;
}

export interface Signature {
  id: string;
  reportId: string;
  role: SignatureRole;
  printedName: string;
  svgPath: string;
  /** SVG `viewBox` attribute for `svgPath`, such as `0 0 600 280`. */
  viewBox: string;
  signedAt: LocalTimestamp;
}

/** A report with all its rows. Each list of ordered rows is sorted by `sortIndex`. */
export interface ReportDetails {
  report: Report;
  moduleSpecs: ModuleSpec[];
  inverters: Inverter[];
  checklistItems: ChecklistItem[];
  photos: Photo[];
  strings: StringMeasurement[];
  signatures: Signature[];
}

/** The rows from which string checks and defects are derived. */
export type Findings = Pick<
  ReportDetails,
  'moduleSpecs' | 'inverters' | 'checklistItems' | 'strings'
>;
