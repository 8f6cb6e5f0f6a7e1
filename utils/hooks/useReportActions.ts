import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CopyIcon, TrashIcon } from '@/constants/icons';
import { useDialog } from '@/contexts/DialogContext';
import { useDoubleTapCheck } from '@/contexts/DoubleTapContext';
import type { ReportSummary } from '@/types/report';
import { getReportName } from '@/utils/getReportName';
import { routes } from '@/utils/routes';

import { useDeleteReport, useInsertReport } from './useReportList';

/** Create, duplicate and delete, as the report list and the overview offer them. */
export function useReportActions() {
  const { t } = useTranslation();
  const { confirmDeletion } = useDialog();
  const isDoubleTap = useDoubleTapCheck();
  // These callbacks also run after the menu that started the action has unmounted.
  const insertion = useInsertReport((reportId) => {
    returnToReportList();
    router.push(routes.overview(reportId));
  });
  const deletion = useDeleteReport(returnToReportList);

  function insertAndOpenReport(sourceReportId: string | null) {
    if (!isDoubleTap('reports') && !insertion.isPending) insertion.mutate(sourceReportId);
  }

  async function deleteReport(report: ReportSummary) {
    const name = getReportName(report, t);
    const message = t(`reports.delete.${report.status}`, { name });
    if (await confirmDeletion(t('reports.delete.title'), message)) {
      deletion.mutate(report.id);
    }
  }

  return {
    createReport: () => insertAndOpenReport(null),
    listMenuActions: (report: ReportSummary) => [
      {
        label: t('common.duplicate'),
        icon: CopyIcon,
        isDestructive: false,
        onPress: () => insertAndOpenReport(report.id),
      },
      {
        label: t('common.delete'),
        icon: TrashIcon,
        isDestructive: true,
        onPress: () => void deleteReport(report),
      },
    ],
  };
}

function returnToReportList() {
  if (router.canDismiss()) router.dismissAll();
}
