import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/screen/Screen';
import type { ReportDetails } from '@/types/report';
import { useReport } from '@/utils/hooks/useReport';
import { routes } from '@/utils/routes';

import { CrashScreen } from './CrashScreen';
import { NotFoundScreen } from './NotFoundScreen';

export interface ReportProps {
  details: ReportDetails;
}

/** Renders `screen` with the report that the route names. */
export function ReportLoader({ screen: LoadedScreen }: { screen: ComponentType<ReportProps> }) {
  const { t } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const { data: details, isError, refetch } = useReport(reportId);

  // This component also renders when its screen gains or loses focus. The screen need not.
  const content = useMemo(
    () => details && <LoadedScreen details={details} />,
    [LoadedScreen, details],
  );

  if (content) return content;
  if (details === null) return <NotFoundScreen />;
  if (isError) return <CrashScreen retry={async () => void (await refetch())} />;
  return (
    <Screen title={t('common.appName')} parentRoute={routes.reportList}>
      <LoadingState message={t('reports.opening')} />
    </Screen>
  );
}
