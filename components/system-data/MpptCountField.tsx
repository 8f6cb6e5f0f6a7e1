import { useRef, useState } from 'react';

import { NumberField } from '@/components/form/NumberField';
import { ERROR_DELAY_MS } from '@/components/form/useNumberInput';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Inverter, StringMeasurement } from '@/types/report';
import { listStringLabels } from '@/utils/describeEquipment';
import { useDebouncedValue } from '@/utils/hooks/useDebouncedValue';

interface MpptCountFieldProps {
  inverter: Inverter;
  strings: StringMeasurement[];
  onChange(name: 'mpptCount', value: number | null): void;
}

/** Refuses a count below an MPPT in use, but not on the keystroke: "12" is typed through "1". */
export function MpptCountField({ inverter, strings, onChange }: MpptCountFieldProps) {
  const localization = useLocalization();
  const acceptedCount = useRef(inverter.mpptCount);
  const [typedCount, setTypedCount] = useState<number | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const isPaused = useDebouncedValue(typedCount, ERROR_DELAY_MS) === typedCount;

  function findStringsAbove(mpptCount: number | null) {
    if (mpptCount === null) return [];
    return strings.filter(({ inverterId, mppt }) => inverterId === inverter.id && mppt > mpptCount);
  }

  const affectedStrings = findStringsAbove(typedCount);

  function handleChange(name: 'mpptCount', mpptCount: number | null) {
    setTypedCount(mpptCount);
    setIsEditing(true);
    onChange(name, findStringsAbove(mpptCount).length > 0 ? acceptedCount.current : mpptCount);
  }

  function handleBlur() {
    if (isEditing && affectedStrings.length === 0) acceptedCount.current = typedCount;
    setIsEditing(false);
  }

  const error =
    affectedStrings.length > 0 && (isPaused || !isEditing)
      ? localization.t('inverter.mpptInUse', {
          mppt: Math.max(...affectedStrings.map(({ mppt }) => mppt)),
          labels: listStringLabels(affectedStrings, localization),
        })
      : undefined;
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
