import { useTranslation } from 'react-i18next';

import { ROW_LIMITS } from '@/constants/limits';
import { useDialog } from '@/contexts/DialogContext';
import { useDoubleTapCheck } from '@/contexts/DoubleTapContext';
import { countRows, type RowLimitName } from '@/domain/editing/rowCounts';
import type { ReportDetails } from '@/types/report';

/** Returns a check for "Add" buttons. It ignores a double tap, and explains a reached limit. */
export function useCanAddRows() {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const isDoubleTap = useDoubleTapCheck();
  return (details: ReportDetails, limitName: RowLimitName, addedCount = 1): boolean => {
    if (isDoubleTap(limitName)) return false;
    const limit = ROW_LIMITS[limitName];
    if (countRows(details, limitName) + addedCount <= limit) return true;
    void showDialog({ title: t('limit.title'), message: t(`limit.${limitName}`, { limit }) });
    return false;
  };
}
