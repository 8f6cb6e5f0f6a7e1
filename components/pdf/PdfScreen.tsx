import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { UserIcon } from '@/constants/icons';
import { isProfileComplete } from '@/domain/workflow/profile';
import { useProfile } from '@/utils/hooks/useProfile';
import { useReportFiles } from '@/utils/hooks/useReportFiles';
import { routes } from '@/utils/routes';

import { BuildError, BuildingState } from './BuildStates';
import { PdfPreview } from './PdfPreview';
import { PdfStepScreen } from './PdfStepScreen';

export function PdfScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const needsProfile = details.report.pdfUri === null && !isProfileComplete(profile);
  const { query, progress } = useReportFiles(details, !needsProfile);

  function renderPendingState() {
    if (needsProfile) {
      return (
        <EmptyState
          icon={UserIcon}
          title={t('pdfStep.profile.title')}
          message={t('pdfStep.profile.message')}
        >
          <Button
            label={t('pdfStep.profile.action')}
            onPress={() => router.navigate(routes.profile)}
          />
        </EmptyState>
      );
    }
    if (query.isError && !query.isFetching)
      return <BuildError error={query.error} onRetry={() => void query.refetch()} />;
    return <BuildingState progress={progress} />;
  }

  if (query.isSuccess && !needsProfile) return <PdfPreview details={details} files={query.data} />;
  return <PdfStepScreen details={details}>{renderPendingState()}</PdfStepScreen>;
}
