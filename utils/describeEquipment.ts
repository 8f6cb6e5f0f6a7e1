import { NUMERIC_FIELDS, type NumericFieldName } from '@/domain/input/numericFields';
import type { Inverter, ModuleSpec, StringMeasurement } from '@/types/report';

import type { Localization } from './localization';
import { joinParts } from './text';

const MAX_NAMED_STRINGS = 12;

export function getProductName({ manufacturer, model }: ModuleSpec | Inverter): string {
  return joinParts([manufacturer, model], ' ');
}

export function getModuleSpecName(moduleSpec: ModuleSpec, number: number, { t }: Localization) {
  return getProductName(moduleSpec) || t('moduleSpec.numbered', { number });
}

export function getInverterName(inverter: Inverter, number: number, { t }: Localization): string {
  return joinParts([t('inverter.numbered', { number }), getProductName(inverter)]);
}

export function listStringLabels(strings: StringMeasurement[], { t }: Localization): string {
  const labels = strings
    .slice(0, MAX_NAMED_STRINGS)
    .map(({ label }) => label.trim() || t('string.untitled'))
    .join(', ');
  const number = strings.length - MAX_NAMED_STRINGS;
  return number > 0 ? t('string.labelsAndMore', { labels, number }) : labels;
}

/** The entered values among `fieldNames`, each with its unit. */
export function formatFieldValues<Name extends NumericFieldName>(
  values: Record<NoInfer<Name>, number | null>,
  fieldNames: Name[],
  { formatNumber }: Localization,
): string {
  return joinParts(
    fieldNames.map((name) => {
      const value = values[name];
      return value !== null && `${formatNumber(value)}\u00A0${NUMERIC_FIELDS[name].unitSymbol}`;
    }),
  );
}
