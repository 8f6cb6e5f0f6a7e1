import { useTranslation } from 'react-i18next';

import { STRING_STATUS_APPEARANCES } from '@/constants/appearances';
import type { StringAssessment } from '@/domain/checks/assessStrings';

import { StatusBadge } from './StatusBadge';

export function StringStatusBadge({ assessment }: { assessment: StringAssessment }) {
  const { t } = useTranslation();
  const { status, evaluation } = assessment;
  const labelKey = status === 'ok' && evaluation.isIrradianceTooLow ? 'okWithoutIsc' : status;
  return (
    <StatusBadge {...STRING_STATUS_APPEARANCES[status]} label={t(`stringStatus.${labelKey}`)} />
  );
}
