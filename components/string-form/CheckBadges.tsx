import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/StatusBadge';
import { STRING_STATUS_APPEARANCES } from '@/constants/appearances';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { CheckStatus, DeviationCheck } from '@/domain/checks/evaluateString';

export function DeviationBadge({ check }: { check: DeviationCheck }) {
  const { t, formatDeviation } = useLocalization();
  if (check.status === 'not_evaluated') return null;
  const label = `${formatDeviation(check)}\u00A0%`;
  const accessibilityLabel = `${t(`stringStatus.${check.status}`)}, ${label}`;
  return (
    <StatusBadge
      {...STRING_STATUS_APPEARANCES[check.status]}
      label={label}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

export function CheckBadge({ status }: { status: CheckStatus }) {
  const { t } = useTranslation();
  if (status === 'not_evaluated') return null;
  return <StatusBadge {...STRING_STATUS_APPEARANCES[status]} label={t(`stringStatus.${status}`)} />;
}
