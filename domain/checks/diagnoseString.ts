import { STC_IRRADIANCE_WM2 } from '@/constants/checkLimits';
import type { ModuleSpec, StringMeasurement, TestVoltage } from '@/types/report';

import { checkVoc, evaluateString, type DeviationCheck } from './evaluateString';
import { computeSystemVoltageV, recommendTestVoltage } from './testVoltage';
import { computeDeviationPct, exceedsTolerance, removeRoundingError } from './tolerance';

/** A likely cause, shown on screen. A hint never sets or clears a flag. */
export type StringHint =
  | { kind: 'optimizer_voltage' }
  | { kind: 'low_irradiance'; irradianceWm2: number }
  | { kind: 'module_count_mismatch'; moduleCount: number; impliedModuleCount: number }
  | { kind: 'below_peer_strings'; moduleShortfall: number }
  | { kind: 'parallel_strings'; stringCount: number }
  | { kind: 'test_voltage_too_low'; recommendedVoltageV: TestVoltage; systemVoltageV: number };

/** Relative Voc change per natural logarithm of irradiance. docs/check-rules.md has its origin. */
const VOC_IRRADIANCE_COEFFICIENT = 0.045;
const MIN_CORRECTED_IRRADIANCE_WM2 = 50;
const OPTIMIZER_VOLTAGE_V = { min: 0.4, max: 1.1 };
const LOW_IRRADIANCE_WM2 = 700;
const MIN_INTACT_VOC_RATIO = 0.95;
/** In longer strings, datasheet scatter exceeds half a module's voltage. */
const MAX_COUNTABLE_MODULES = 15;
const MIN_PEER_IRRADIANCE_WM2 = 400;
const MIN_MODULE_SHORTFALL = 0.6;
const PARALLEL_STRING_COUNTS = [2, 3, 4];
const PARALLEL_TOLERANCE_PCT = 10;

/** `peerMeasurements` are the other strings of the same module type. */
export function diagnoseString(
  moduleSpec: ModuleSpec,
  measurement: StringMeasurement,
  peerMeasurements: StringMeasurement[],
): StringHint[] {
  const { voc, isc } = evaluateString(moduleSpec, measurement);
  const vocHint = diagnoseVoc(voc, measurement);
  const isVocExplained = vocHint !== null && vocHint.kind !== 'low_irradiance';
  return [
    vocHint,
    isVocExplained ? null : compareWithPeers(moduleSpec, measurement, peerMeasurements),
    diagnoseIsc(isc),
    diagnoseTestVoltage(moduleSpec, measurement),
  ].filter((hint) => hint !== null);
}

/** Measured Voc relative to the expected Voc corrected for irradiance. */
function computeVocRatio(measuredV: number, expectedV: number, irradianceWm2: number | null) {
  const clampedIrradianceWm2 = Math.min(
    Math.max(irradianceWm2 ?? STC_IRRADIANCE_WM2, MIN_CORRECTED_IRRADIANCE_WM2),
    STC_IRRADIANCE_WM2,
  );
  const logIrradiance = Math.log(clampedIrradianceWm2 / STC_IRRADIANCE_WM2);
  return measuredV / (expectedV * (1 + VOC_IRRADIANCE_COEFFICIENT * logIrradiance));
}

function diagnoseVoc(
  voc: DeviationCheck,
  { moduleCount, irradianceWm2 }: StringMeasurement,
): StringHint | null {
  if (voc.status !== 'flagged' || moduleCount === null) return null;

  const moduleVoltageV = removeRoundingError(voc.measured / moduleCount);
  if (moduleVoltageV >= OPTIMIZER_VOLTAGE_V.min && moduleVoltageV <= OPTIMIZER_VOLTAGE_V.max) {
    return { kind: 'optimizer_voltage' };
  }

  const vocRatio = computeVocRatio(voc.measured, voc.expected, irradianceWm2);
  const isIrradianceLow = irradianceWm2 !== null && irradianceWm2 < LOW_IRRADIANCE_WM2;
  if (
    voc.deviationPct < 0 &&
    isIrradianceLow &&
    removeRoundingError(vocRatio) >= MIN_INTACT_VOC_RATIO
  ) {
    return { kind: 'low_irradiance', irradianceWm2 };
  }

  const impliedModuleCount = Math.round(moduleCount * vocRatio);
  const isCountable = moduleCount <= MAX_COUNTABLE_MODULES && impliedModuleCount >= 1;
  if (isCountable && impliedModuleCount !== moduleCount) {
    return { kind: 'module_count_mismatch', moduleCount, impliedModuleCount };
  }
  return null;
}

function compareWithPeers(
  moduleSpec: ModuleSpec,
  measurement: StringMeasurement,
  peerMeasurements: StringMeasurement[],
): StringHint | null {
  const vocRatio = computeComparableVocRatio(moduleSpec, measurement);
  if (vocRatio === null || measurement.moduleCount === null) return null;

  const peerMedianVocRatio = computeMedian(
    peerMeasurements
      .map((peer) => computeComparableVocRatio(moduleSpec, peer))
      .filter((ratio) => ratio !== null),
  );
  if (peerMedianVocRatio === null) return null;

  const moduleShortfall = (1 - vocRatio / peerMedianVocRatio) * measurement.moduleCount;
  return removeRoundingError(moduleShortfall) >= MIN_MODULE_SHORTFALL
    ? { kind: 'below_peer_strings', moduleShortfall }
    : null;
}

function computeComparableVocRatio(moduleSpec: ModuleSpec, measurement: StringMeasurement) {
  const { irradianceWm2 } = measurement;
  if (irradianceWm2 === null || irradianceWm2 < MIN_PEER_IRRADIANCE_WM2) return null;
  const voc = checkVoc(moduleSpec, measurement);
  if (voc.status === 'not_evaluated') return null;
  return computeVocRatio(voc.measured, voc.expected, irradianceWm2);
}

function computeMedian(values: number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lower = sortedValues[Math.floor((values.length - 1) / 2)];
  const upper = sortedValues[Math.floor(values.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

function diagnoseIsc(isc: DeviationCheck): StringHint | null {
  if (isc.status !== 'flagged') return null;
  const stringCount = PARALLEL_STRING_COUNTS.find((count) => {
    const deviationPct = computeDeviationPct(isc.measured, count * isc.expected);
    return !exceedsTolerance(deviationPct, PARALLEL_TOLERANCE_PCT);
  });
  return stringCount === undefined ? null : { kind: 'parallel_strings', stringCount };
}

function diagnoseTestVoltage(
  moduleSpec: ModuleSpec,
  { moduleCount, insTestVoltageV }: StringMeasurement,
): StringHint | null {
  const systemVoltageV = computeSystemVoltageV(moduleSpec, moduleCount);
  const recommendedVoltageV = recommendTestVoltage(moduleSpec, moduleCount);
  if (systemVoltageV === null || insTestVoltageV >= recommendedVoltageV) return null;
  return { kind: 'test_voltage_too_low', recommendedVoltageV, systemVoltageV };
}
