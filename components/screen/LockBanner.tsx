import { useTranslation } from 'react-i18next';

import { LockIcon } from '@/constants/icons';
import { frameTones } from '@/constants/theme';
import type { ReportDetails } from '@/types/report';
import { useConfirmReopen } from '@/utils/hooks/useSigning';

import { Banner } from './Banner';

export function LockBanner({
  details,
  onReopened,
}: {
  details: ReportDetails;
  onReopened?(): void;
}) {
  const { t } = useTranslation();
  const confirmReopen = useConfirmReopen(details, onReopened);
  const { status } = details.report;
  return (
    <Banner
      colors={status === 'completed' ? frameTones.ok : frameTones.warning}
      icon={LockIcon}
      message={t(`lock.${status}.banner`)}
      action={{ label: t(`lock.${status}.action`), onPress: () => void confirmReopen() }}
    />
  );
}
