import { useTranslation } from 'react-i18next';

import { RESULT_APPEARANCES } from '@/constants/appearances';
import type { InspectionResult } from '@/types/report';

import { StatusBadge } from './StatusBadge';

export function ResultBadge({ result }: { result: InspectionResult }) {
  const { t } = useTranslation();
  return <StatusBadge {...RESULT_APPEARANCES[result]} label={t(`result.${result}`)} isUppercase />;
}
