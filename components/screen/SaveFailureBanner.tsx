import { useTranslation } from 'react-i18next';

import { CircleAlertIcon } from '@/constants/icons';
import { frameTones } from '@/constants/theme';
import { useAutosaveQueue, useSaveFailure } from '@/contexts/SaveStatusContext';
import { useAnnouncement } from '@/utils/hooks/useAnnouncement';

import { Banner } from './Banner';

export function SaveFailureBanner() {
  const { t } = useTranslation();
  const autosaveQueue = useAutosaveQueue();
  const failure = useSaveFailure();
  const message = failure ? t(`save.banner.${failure}`) : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Banner
      colors={frameTones.error}
      icon={CircleAlertIcon}
      message={message}
      action={{ label: t('common.retry'), onPress: () => void autosaveQueue.writePending() }}
    />
  );
}
