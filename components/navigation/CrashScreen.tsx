import { router, type ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { CircleAlertIcon, RotateCwIcon } from '@/constants/icons';
import { routes } from '@/utils/routes';

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const { t } = useTranslation();

  function returnToReportList() {
    router.dismissTo(routes.reportList);
    void retry();
  }

  return (
    <Screen title={t('common.appName')} hasBrandMark>
      <EmptyState icon={CircleAlertIcon} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('common.retry')} icon={RotateCwIcon} onPress={() => void retry()} />
        <Button label={t('reports.backToList')} variant="frame" onPress={returnToReportList} />
      </EmptyState>
    </Screen>
  );
}
