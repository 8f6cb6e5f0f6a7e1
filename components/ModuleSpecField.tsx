import { useLocalization } from '@/contexts/LocalizationContext';
import type { ModuleSpec } from '@/types/report';
import { getModuleSpecName } from '@/utils/describeEquipment';

import { SelectField } from './form/SelectField';

interface ModuleSpecFieldProps {
  moduleSpecs: ModuleSpec[];
  value: string;
  onChange(moduleSpecId: string): void;
}

export function ModuleSpecField({ moduleSpecs, value, onChange }: ModuleSpecFieldProps) {
  const localization = useLocalization();
  const options = moduleSpecs.map((moduleSpec, index) => ({
    value: moduleSpec.id,
    label: getModuleSpecName(moduleSpec, index + 1, localization),
  }));
  return (
    <SelectField
      name="moduleSpecId"
      label={localization.t('moduleSpec.product')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
