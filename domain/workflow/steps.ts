import { assessStrings } from '@/domain/checks/assessStrings';
import { toCalendarDate } from '@/domain/dates';
import type { Findings, Instrument, ReportDetails } from '@/types/report';

import { isCustomItem } from './checklist';
import {
  findMissingMeasurements,
  findMissingResult,
  findMissingSystemData,
  findMissingVerdicts,
  type MissingEntry,
} from './missingEntries';
import { isInstrumentBlank, isSameInstrument } from './profile';
import { findMissingStringFields, isBlank } from './requiredFields';
import { isReportLocked, SIGNATURE_ROLES } from './signing';

/** The ids are also the route names. */
export const STEP_IDS = [
  'system-data',
  'visual-inspection',
  'measurements',
  'result',
  'signatures',
  'pdf',
] as const;

export type StepId = (typeof STEP_IDS)[number];
export type StepStatus = 'not_started' | 'in_progress' | 'complete';

export interface Step {
  id: StepId;
  status: StepStatus;
  missingCount: number;
  missingEntries: MissingEntry[];
}

/** `defaultInstrument` is the profile's: a prefilled instrument does not start a step. */
export function getSteps(details: ReportDetails, defaultInstrument: Instrument): Step[] {
  const { report, signatures } = details;
  const isResultStarted =
    report.result !== 'none' || !isBlank(report.remarks) || report.nextInspectionDate !== null;
  return [
    createStep('system-data', isSystemDataStarted(details), findMissingSystemData(details)),
    createStep('visual-inspection', isChecklistStarted(details), findMissingVerdicts(details)),
    createStep(
      'measurements',
      areMeasurementsStarted(details, defaultInstrument),
      findMissingMeasurements(details),
    ),
    createStep('result', isResultStarted, findMissingResult(details)),
    createStep('signatures', signatures.length > 0, [], SIGNATURE_ROLES.length - signatures.length),
    createStep('pdf', report.status === 'completed', [], report.pdfUri === null ? 1 : 0),
  ];
}

/** The first incomplete step. A locked report continues with signing or the PDF. */
export function findNextStepId(details: ReportDetails, steps: Step[]): StepId {
  if (isReportLocked(details)) return details.report.status === 'completed' ? 'pdf' : 'signatures';
  return steps.find(({ status }) => status !== 'complete')?.id ?? 'pdf';
}

/** Whether every item has a verdict and every string is measured, so no further defect can appear. */
export function isInspectionFinished(findings: Findings): boolean {
  return (
    findings.strings.length > 0 &&
    findings.checklistItems.every(({ verdict }) => verdict !== 'unset') &&
    assessStrings(findings).every(
      ({ status, measurement }) =>
        status !== 'open' && findMissingStringFields(measurement).length === 0,
    )
  );
}

function createStep(
  id: StepId,
  isStarted: boolean,
  missingEntries: MissingEntry[],
  missingCount = missingEntries.length,
): Step {
  const incompleteStatus = isStarted ? 'in_progress' : 'not_started';
  const status = missingCount === 0 ? 'complete' : incompleteStatus;
  return { id, status, missingCount, missingEntries };
}

function isSystemDataStarted({ report, moduleSpecs, inverters }: ReportDetails): boolean {
  const enteredValues = [
    report.customerName,
    report.customerContact,
    report.siteStreet,
    report.sitePostcode,
    report.siteCity,
    report.commissioningDate,
    report.peakPowerKwp,
    report.gridRef,
  ];
  return (
    !enteredValues.every(isBlank) ||
    report.inspectionType !== 'initial' ||
    report.inspectionDate !== toCalendarDate(new Date(report.createdAt)) ||
    moduleSpecs.length + inverters.length > 0
  );
}

function isChecklistStarted({ checklistItems, photos }: ReportDetails): boolean {
  return (
    photos.length > 0 ||
    checklistItems.some(
      (item) => item.verdict !== 'unset' || !isBlank(item.note) || isCustomItem(item),
    )
  );
}

function areMeasurementsStarted({ report, strings }: ReportDetails, defaultInstrument: Instrument) {
  const isInstrumentEntered =
    !isInstrumentBlank(report) && !isSameInstrument(report, defaultInstrument);
  return strings.length > 0 || !isBlank(report.weather) || isInstrumentEntered;
}
