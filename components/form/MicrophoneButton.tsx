import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { MicIcon } from '@/constants/icons';

interface MicrophoneButtonProps {
  fieldLabel: string;
  color?: string;
  onPress(): void;
}

export function MicrophoneButton({ fieldLabel, color, onPress }: MicrophoneButtonProps) {
  const { t } = useTranslation();
  const label = t('dictation.field', { label: fieldLabel });
  return <IconButton icon={MicIcon} label={label} color={color} onPress={onPress} />;
}
