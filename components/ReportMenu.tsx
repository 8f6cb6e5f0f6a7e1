import { useTranslation } from 'react-i18next';

import type { ReportSummary } from '@/types/report';
import { getReportName } from '@/utils/getReportName';
import { useReportActions } from '@/utils/hooks/useReportActions';

import { ActionSheet } from './ActionSheet';

export function ReportMenu({ report, onDismiss }: { report: ReportSummary; onDismiss(): void }) {
  const { t } = useTranslation();
  const actions = useReportActions().listMenuActions(report);
  return <ActionSheet title={getReportName(report, t)} actions={actions} onDismiss={onDismiss} />;
}
