import { findMissingStringFields } from '@/domain/workflow/requiredFields';
import type { Findings, ModuleSpec, StringMeasurement } from '@/types/report';

import { evaluateString, type StringEvaluation } from './evaluateString';

export type StringStatus = 'ok' | 'flagged' | 'open';

export interface StringAssessment {
  measurement: StringMeasurement;
  moduleSpec: ModuleSpec;
  evaluation: StringEvaluation;
  status: StringStatus;
}

export function assessString(
  moduleSpec: ModuleSpec,
  measurement: StringMeasurement,
): StringAssessment {
  const evaluation = evaluateString(moduleSpec, measurement);
  return {
    measurement,
    moduleSpec,
    evaluation,
    status: getStringStatus(moduleSpec, measurement, evaluation),
  };
}

/** Assesses every string, ordered by inverter, then MPPT, then creation. */
export function assessStrings(details: Findings): StringAssessment[] {
  return sortStrings(details).map((measurement) =>
    assessString(getModuleSpec(details, measurement), measurement),
  );
}

/** The status as it is worded: an OK string says when its Isc was not compared. */
export function getDisplayStatus({
  status,
  evaluation,
}: StringAssessment): StringStatus | 'okWithoutIsc' {
  return status === 'ok' && evaluation.isIrradianceTooLow ? 'okWithoutIsc' : status;
}

export function countStringStatuses(assessments: StringAssessment[]): Record<StringStatus, number> {
  const counts = { ok: 0, flagged: 0, open: 0 };
  for (const { status } of assessments) counts[status] += 1;
  return counts;
}

export function sortStrings({ inverters, strings }: Findings): StringMeasurement[] {
  const inverterIndexes = new Map(inverters.map(({ id }, index) => [id, index]));
  const getInverterIndex = ({ inverterId }: StringMeasurement) =>
    inverterIndexes.get(inverterId) ?? inverters.length;
  return [...strings].sort(
    (left, right) =>
      getInverterIndex(left) - getInverterIndex(right) ||
      left.mppt - right.mppt ||
      left.sortIndex - right.sortIndex,
  );
}

export function getModuleSpec(
  { moduleSpecs }: Findings,
  { id, moduleSpecId }: StringMeasurement,
): ModuleSpec {
  const moduleSpec = moduleSpecs.find((candidate) => candidate.id === moduleSpecId);
  if (!moduleSpec) throw new Error(`String ${id} has unknown moduleSpecId ${moduleSpecId}`);
  return moduleSpec;
}

function getStringStatus(
  moduleSpec: ModuleSpec,
  measurement: StringMeasurement,
  { flags, voc, isc, isIrradianceTooLow }: StringEvaluation,
): StringStatus {
  if (flags.length > 0) return 'flagged';
  const isIscSettled = isc.status === 'ok' || (isIrradianceTooLow && moduleSpec.iscStcA !== null);
  const isCompared = voc.status === 'ok' && isIscSettled;
  return isCompared && findMissingStringFields(measurement).length === 0 ? 'ok' : 'open';
}
