import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { CircleQuestionMarkIcon } from '@/constants/icons';
import { routes } from '@/utils/routes';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} parentRoute={routes.reportList}>
      <EmptyState
        icon={CircleQuestionMarkIcon}
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <Button
          label={t('reports.backToList')}
          onPress={() => router.dismissTo(routes.reportList)}
        />
      </EmptyState>
    </Screen>
  );
}
