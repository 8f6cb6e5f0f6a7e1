import type { CheckStatus, DeviationCheck, StringEvaluation } from '@/domain/checks/evaluateString';
import { NUMERIC_FIELDS } from '@/domain/input/numericFields';
import type { StringMeasurement } from '@/types/report';

import type { Localization } from './localization';
import { joinParts } from './text';

const FIELD_NAMES = [
  'vocV',
  'iscA',
  'irradianceWm2',
  'moduleTempC',
  'polarityOk',
  'insTestVoltageV',
  'insPosMOhm',
  'insNegMOhm',
  'earthContinuityOhm',
  'moduleCount',
] as const;

type FieldName = (typeof FIELD_NAMES)[number];

export interface DictatedValue {
  label: string;
  text: string;
  /** The different value that the string holds now. */
  replacedText: string | null;
  /** A condition that is stored with the value although it was not dictated. */
  detail: string | null;
  check?: DeviationCheck | CheckStatus;
}

interface Dictation {
  measurement: StringMeasurement;
  readings: Partial<StringMeasurement>;
  /** The string and its evaluation as they will be after "Apply". */
  changed: StringMeasurement;
  evaluation: StringEvaluation;
}

/** One entry per recognised value. */
export function describeDictatedValues(
  { measurement, readings, changed, evaluation }: Dictation,
  localization: Localization,
): DictatedValue[] {
  const { t } = localization;
  const checks: Partial<Record<FieldName, DictatedValue['check']>> = {
    vocV: evaluation.voc,
    iscA: evaluation.isc,
    polarityOk: evaluation.polarity,
    insPosMOhm: evaluation.insulationPositive,
    insNegMOhm: evaluation.insulationNegative,
  };
  return FIELD_NAMES.flatMap((name) => {
    const text = formatValue(name, readings, localization);
    if (text === null) return [];
    const storedText = formatValue(name, measurement, localization);
    const replacedText = storedText === text ? null : storedText;
    const isInsulation = name === 'insPosMOhm' || name === 'insNegMOhm';
    const detail = isInsulation
      ? t('check.atTestVoltage', { voltage: changed.insTestVoltageV })
      : null;
    return [
      { label: t(`dictation.value.${name}`), text, replacedText, detail, check: checks[name] },
    ];
  });
}

function formatValue(
  name: FieldName,
  values: Partial<StringMeasurement>,
  { t, formatReading }: Localization,
): string | null {
  const value = values[name];
  if (value === undefined || value === null) return null;
  if (name === 'polarityOk') return t(value ? 'polarity.yes' : 'polarity.no');
  if (name === 'insTestVoltageV') return `${value} V`;
  const isOverRange =
    (name === 'insPosMOhm' && values.insPosIsOverRange) ||
    (name === 'insNegMOhm' && values.insNegIsOverRange);
  return joinParts(
    [formatReading(Number(value), isOverRange), NUMERIC_FIELDS[name].unitSymbol],
    ' ',
  );
}
