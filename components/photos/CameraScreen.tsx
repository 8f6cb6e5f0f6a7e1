import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { CameraOffIcon, SettingsIcon } from '@/constants/icons';
import { useServices } from '@/contexts/ServicesContext';
import { isReportLocked } from '@/domain/workflow/signing';
import { useCameraPermission } from '@/utils/hooks/useCameraPermission';
import { routes } from '@/utils/routes';

import { CaptureView } from './CaptureView';

export function CameraScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { data: permission, isPending } = useCameraPermission();
  const item = details.checklistItems.find(({ id }) => id === itemId);

  if (!item) return <NotFoundScreen />;
  if (isReportLocked(details)) {
    return <Redirect href={routes.step(details.report.id, 'visual-inspection', item.id)} />;
  }

  return (
    <DetailScreen
      details={details}
      stepId="visual-inspection"
      title={t('camera.title')}
      subtitle={item.text}
      footer={null}
    >
      {isPending && <LoadingState message={t('camera.starting')} />}
      {permission === 'granted' && <CaptureView details={details} itemId={item.id} />}
      {!isPending && permission !== 'granted' && (
        <EmptyState
          icon={CameraOffIcon}
          title={t('camera.denied.title')}
          message={t('camera.denied.message')}
        >
          <Button
            label={t('camera.openSettings')}
            icon={SettingsIcon}
            onPress={() => void camera.openSettings()}
          />
        </EmptyState>
      )}
    </DetailScreen>
  );
}
