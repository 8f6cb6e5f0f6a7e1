import { useTranslation } from 'react-i18next';

import { STRING_STATUS_APPEARANCES } from '@/constants/appearances';
import { getDisplayStatus, type StringAssessment } from '@/domain/checks/assessStrings';

import { StatusBadge } from './StatusBadge';

export function StringStatusBadge({ assessment }: { assessment: StringAssessment }) {
  const { t } = useTranslation();
  const label = t(`stringStatus.${getDisplayStatus(assessment)}`);
  return <StatusBadge {...STRING_STATUS_APPEARANCES[assessment.status]} label={label} />;
}
