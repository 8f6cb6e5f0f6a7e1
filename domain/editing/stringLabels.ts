import type { Inverter, ReportDetails, StringMeasurement } from '@/types/report';

type StringPosition = Pick<StringMeasurement, 'inverterId' | 'mppt'>;

/** `inverter.MPPT.string`, with the lowest string number that no other string has. */
export function generateStringLabel(
  { inverters, strings }: Pick<ReportDetails, 'inverters' | 'strings'>,
  position: StringPosition,
): string {
  const prefix = getLabelPrefix(inverters, position);
  const usedLabels = new Set(strings.map(({ label }) => label.trim()));
  let stringNumber = 1;
  while (usedLabels.has(`${prefix}${stringNumber}`)) stringNumber += 1;
  return `${prefix}${stringNumber}`;
}

export function hasGeneratedLabel(inverters: Inverter[], measurement: StringMeasurement): boolean {
  const prefix = getLabelPrefix(inverters, measurement);
  const { label } = measurement;
  return label.startsWith(prefix) && /^\d+$/.test(label.slice(prefix.length));
}

/** A generated label with the number that its inverter has in `inverters`. */
export function renumberLabel(inverters: Inverter[], measurement: StringMeasurement): string {
  return `${getLabelPrefix(inverters, measurement)}${measurement.label.split('.').at(-1)}`;
}

function getLabelPrefix(inverters: Inverter[], { inverterId, mppt }: StringPosition): string {
  return `${inverters.findIndex(({ id }) => id === inverterId) + 1}.${mppt}.`;
}
