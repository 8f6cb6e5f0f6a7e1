import type { Comparison } from '@/domain/checks/evaluateString';
import type { Defect } from '@/domain/workflow/defects';
import type { StringMeasurement } from '@/types/report';

import type { Localization } from './localization';

/** Shown as "subject: finding" with the details below, on screen and in the PDF alike. */
export interface DefectDescription {
  subject: string;
  finding: string;
  details: string;
}

export function describeDefect(defect: Defect, localization: Localization): DefectDescription {
  const { t } = localization;
  if (defect.kind === 'checklist_item') {
    return { subject: t('defect.failed'), finding: defect.item.text, details: defect.item.note };
  }
  const subject = getStringTitle(defect.assessment.measurement, localization);
  return { subject, ...describeFlag(defect, localization) };
}

export function getStringTitle({ label }: StringMeasurement, { t }: Localization): string {
  return label.trim() === '' ? t('string.untitled') : `${t('string.title')} ${label.trim()}`;
}

function describeFlag(
  { flag, assessment }: Extract<Defect, { kind: 'string' }>,
  localization: Localization,
): Omit<DefectDescription, 'subject'> {
  const { t, formatNumber, formatReading } = localization;
  const { measurement, evaluation } = assessment;
  const { insPosMOhm, insNegMOhm } = measurement;

  function describeDeviation(quantity: 'voc' | 'isc', comparison: Comparison) {
    const direction = comparison.deviationPct < 0 ? 'below' : 'above';
    const formatExpected =
      quantity === 'voc' ? localization.formatExpectedVoc : localization.formatExpectedIsc;
    return {
      finding: t(`defect.${quantity}.${direction}`, {
        deviation: localization.formatDeviationMagnitude(comparison),
      }),
      details: t(`defect.${quantity}.details`, {
        measured: formatNumber(comparison.measured),
        expected: formatExpected(comparison.expected),
      }),
    };
  }

  function describeInsulation(pole: 'positive' | 'negative', value: number, isOverRange: boolean) {
    return {
      finding: t(`defect.insulation.${pole}`),
      details: t('defect.insulation.details', {
        measured: formatReading(value, isOverRange),
        minimum: formatNumber(evaluation.minInsulationMOhm),
        voltage: measurement.insTestVoltageV,
      }),
    };
  }

  if (flag === 'voc_deviation' && evaluation.voc.status === 'flagged') {
    return describeDeviation('voc', evaluation.voc);
  }
  if (flag === 'isc_deviation' && evaluation.isc.status === 'flagged') {
    return describeDeviation('isc', evaluation.isc);
  }
  if (flag === 'insulation_positive' && insPosMOhm !== null) {
    return describeInsulation('positive', insPosMOhm, measurement.insPosIsOverRange);
  }
  if (flag === 'insulation_negative' && insNegMOhm !== null) {
    return describeInsulation('negative', insNegMOhm, measurement.insNegIsOverRange);
  }
  return { finding: t('defect.polarity'), details: '' };
}
