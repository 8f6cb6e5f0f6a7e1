import { getDisplayStatus, type StringAssessment } from '@/domain/checks/assessStrings';
import type { CheckStatus, DeviationCheck } from '@/domain/checks/evaluateString';
import { createStatus, createText, type Content } from '@/pdf/layout/content';
import type { Localization } from '@/utils/localization';

import { createValue } from './values';

const STATUS_TONES = { ok: 'ok', flagged: 'error', open: 'warning' } as const;

/** A flagged value is bold and underlined as well as red. */
function createCheckedValue(
  value: string | number | null,
  status: CheckStatus,
  localization: Localization,
): Content {
  return createValue(value, localization, status === 'flagged' ? 'flagged' : 'body');
}

export function createComparedReading(
  value: number | null,
  { status, expected }: DeviationCheck,
  formatExpected: (expected: number) => string,
  localization: Localization,
): Content[] {
  return [
    createCheckedValue(value, status, localization),
    createText(expected === null ? '' : `(${formatExpected(expected)})`, 'small'),
  ];
}

export function createDeviation(check: DeviationCheck, localization: Localization): Content[] {
  const text = check.status === 'not_evaluated' ? '–' : localization.formatDeviation(check);
  return [createCheckedValue(text, check.status, localization)];
}

export function createInsulation(
  pole: 'positive' | 'negative',
  { measurement, evaluation }: StringAssessment,
  localization: Localization,
): Content[] {
  const [valueMOhm, isOverRange, status] =
    pole === 'positive'
      ? [measurement.insPosMOhm, measurement.insPosIsOverRange, evaluation.insulationPositive]
      : [measurement.insNegMOhm, measurement.insNegIsOverRange, evaluation.insulationNegative];
  // Without a reading, the test voltage is only a recommendation.
  if (valueMOhm === null) return [createValue(null, localization)];
  return [
    createCheckedValue(localization.formatReading(valueMOhm, isOverRange), status, localization),
    createText(`(${measurement.insTestVoltageV}\u00A0V)`, 'small'),
  ];
}

export function createPolarity(
  { measurement: { polarityOk }, evaluation }: StringAssessment,
  localization: Localization,
): Content[] {
  const key = polarityOk ? 'pdf:strings.polarityCorrect' : 'pdf:strings.polarityReversed';
  const text = polarityOk === null ? null : localization.t(key);
  return [createCheckedValue(text, evaluation.polarity, localization)];
}

export function createStringStatus(assessment: StringAssessment, { t }: Localization): Content[] {
  const text = t(`stringStatus.${getDisplayStatus(assessment)}`);
  return [createStatus(text, STATUS_TONES[assessment.status], 'badge')];
}
