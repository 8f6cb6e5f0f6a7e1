import { useTranslation } from 'react-i18next';

import { CircleAlertIcon } from '@/constants/icons';
import { frameTones } from '@/constants/theme';
import { useAutosaveQueue, useSaveFailure } from '@/contexts/SaveStatusContext';

import { Banner } from './Banner';

export function SaveFailureBanner() {
  const { t } = useTranslation();
  const autosaveQueue = useAutosaveQueue();
  const failure = useSaveFailure();
  if (!failure) return null;
  return (
    <Banner
      colors={frameTones.error}
      icon={CircleAlertIcon}
      message={t(`save.banner.${failure}`)}
      action={{ label: t('common.retry'), onPress: () => void autosaveQueue.writePending() }}
    />
  );
}
