import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { XIcon } from '@/constants/icons';
import { solidColors } from '@/constants/theme';

interface PolarityFieldProps {
  value: boolean | null;
  onChange(name: 'polarityOk', value: boolean): void;
}

export const PolarityField = memo(function PolarityField({ value, onChange }: PolarityFieldProps) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="polarityOk"
      label={t('field.polarityOk')}
      segments={[
        { value: true, label: t('polarity.yes'), selectedFill: solidColors.ok },
        {
          value: false,
          label: t('polarity.no'),
          selectedFill: solidColors.error,
          selectedIcon: XIcon,
        },
      ]}
      value={value}
      onChange={(polarityOk) => onChange('polarityOk', polarityOk)}
    />
  );
});
