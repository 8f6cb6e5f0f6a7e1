import type { StringAssessment } from '@/domain/checks/assessStrings';
import type { DeviationCheck } from '@/domain/checks/evaluateString';

import type { Localization } from './localization';

const NO_VALUE = '–';

/** Voc, Isc and the lower of the two insulation values, for the string list. */
export function describeReadings(
  { measurement, evaluation }: StringAssessment,
  { t, formatReading, formatDeviation }: Localization,
) {
  function describeComparison(
    label: string,
    value: number | null,
    unit: string,
    check: DeviationCheck,
  ) {
    const skippedDetail = t(value === null ? 'check.notMeasured' : 'check.notCompared');
    return {
      label,
      value: value === null ? NO_VALUE : `${formatReading(value)} ${unit}`,
      detail: check.status === 'not_evaluated' ? skippedDetail : `${formatDeviation(check)}\u00A0%`,
      isFlagged: check.status === 'flagged',
    };
  }

  const [lowerPole] = [
    { value: measurement.insPosMOhm, isOverRange: measurement.insPosIsOverRange },
    { value: measurement.insNegMOhm, isOverRange: measurement.insNegIsOverRange },
  ]
    .flatMap(({ value, isOverRange }) => (value === null ? [] : [{ value, isOverRange }]))
    .sort(
      (left, right) =>
        left.value - right.value || Number(left.isOverRange) - Number(right.isOverRange),
    );

  return [
    describeComparison(t('reading.voc'), measurement.vocV, 'V', evaluation.voc),
    describeComparison(t('reading.isc'), measurement.iscA, 'A', evaluation.isc),
    {
      label: t('reading.insulation'),
      value: lowerPole ? `${formatReading(lowerPole.value, lowerPole.isOverRange)} MΩ` : NO_VALUE,
      detail: t('check.atTestVoltage', { voltage: measurement.insTestVoltageV }),
      isFlagged: [evaluation.insulationPositive, evaluation.insulationNegative].includes('flagged'),
    },
  ];
}
