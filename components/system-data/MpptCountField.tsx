import { useRef, useState } from 'react';

import { NumberField } from '@/components/form/NumberField';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Inverter, StringMeasurement } from '@/types/report';
import { listStringLabels } from '@/utils/describeEquipment';

interface MpptCountFieldProps {
  inverter: Inverter;
  strings: StringMeasurement[];
  onChange(name: 'mpptCount', value: number | null): void;
}

/** Refuses a count below an MPPT in use, but only on blur: "12" is typed through "1". */
export function MpptCountField({ inverter, strings, onChange }: MpptCountFieldProps) {
  const localization = useLocalization();
  const [error, setError] = useState<string>();
  const acceptedCount = useRef(inverter.mpptCount);
  const typedCount = useRef(inverter.mpptCount);

  function findStringsAbove(mpptCount: number | null) {
    if (mpptCount === null) return [];
    return strings.filter(({ inverterId, mppt }) => inverterId === inverter.id && mppt > mpptCount);
  }

  function handleChange(name: 'mpptCount', mpptCount: number | null) {
    typedCount.current = mpptCount;
    setError(undefined);
    onChange(name, findStringsAbove(mpptCount).length > 0 ? acceptedCount.current : mpptCount);
  }

  function handleBlur() {
    const affectedStrings = findStringsAbove(typedCount.current);
    if (affectedStrings.length === 0) {
      acceptedCount.current = typedCount.current;
      return;
    }
    typedCount.current = acceptedCount.current;
    setError(
      localization.t('inverter.mpptInUse', {
        minimum: Math.max(...affectedStrings.map(({ mppt }) => mppt)),
        labels: listStringLabels(affectedStrings, localization),
      }),
    );
  }

  return (
    <NumberField
      name="mpptCount"
      value={inverter.mpptCount}
      error={error}
      onChange={handleChange}
      onBlur={handleBlur}
    />
  );
}
