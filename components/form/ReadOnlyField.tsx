import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { cardColors } from '@/constants/theme';

import { FieldFrame } from './FieldFrame';

interface ReadOnlyFieldProps {
  name: string;
  label?: string;
  text: string;
  variant?: 'body' | 'reading';
}

export function ReadOnlyField({ name, label, text, variant = 'body' }: ReadOnlyFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame name={name} label={label}>
      {text.trim() === '' ? (
        <AppText color={cardColors.placeholder}>{t('common.notRecorded')}</AppText>
      ) : (
        <AppText variant={variant} selectable>
          {text}
        </AppText>
      )}
    </FieldFrame>
  );
}
