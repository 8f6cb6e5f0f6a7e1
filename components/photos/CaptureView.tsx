import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { CameraOffIcon, FlashlightIcon, FlashlightOffIcon, RotateCwIcon } from '@/constants/icons';
import { frameColors, radii, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { ReportDetails } from '@/types/report';
import type { ViewfinderHandle } from '@/types/services';
import { useCanAddRows } from '@/utils/hooks/useCanAddRows';
import { useAddPhoto } from '@/utils/hooks/useChecklistMutations';

import { CaptureControls } from './CaptureControls';

/** iOS crops the photo to the viewfinder, so it has the sensor's ratio. */
const ASPECT_RATIO = 3 / 4;

export function CaptureView({ details, itemId }: { details: ReportDetails; itemId: string }) {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().camera;
  const isFocused = useIsFocused();
  const canAddRows = useCanAddRows();
  const addition = useAddPhoto(details.report.id, itemId);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [width, setWidth] = useState(0);

  // The camera is released while the photo viewer is open, and starts again afterwards.
  if (!isFocused && cameraState === 'ready') setCameraState('starting');

  function fitViewfinder({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO));
  }

  function capturePhoto() {
    const viewfinder = viewfinderRef.current;
    if (viewfinder && canAddRows(details, 'photos'))
      addition.mutate(() => viewfinder.capturePhoto());
  }

  if (cameraState === 'failed') {
    return (
      <EmptyState
        icon={CameraOffIcon}
        title={t('camera.failed.title')}
        message={t('camera.failed.message')}
      >
        <Button
          label={t('common.retry')}
          icon={RotateCwIcon}
          onPress={() => setCameraState('starting')}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <View style={styles.stage} onLayout={fitViewfinder}>
        <View style={[styles.viewfinder, { width }]}>
          {isFocused && (
            <Viewfinder
              ref={viewfinderRef}
              isTorchOn={isTorchOn}
              onReady={() => setCameraState('ready')}
              onError={() => setCameraState('failed')}
            />
          )}
          <View style={styles.torch}>
            <IconButton
              icon={isTorchOn ? FlashlightIcon : FlashlightOffIcon}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              color={isTorchOn ? frameColors.accent : frameColors.text}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </View>
      </View>
      <CaptureControls
        reportId={details.report.id}
        photos={details.photos.filter(({ checklistItemId }) => checklistItemId === itemId)}
        isReady={cameraState === 'ready'}
        isSaving={addition.isPending}
        onCapture={capturePhoto}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  viewfinder: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: frameColors.surface,
  },
  torch: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: frameColors.backdrop,
  },
});
