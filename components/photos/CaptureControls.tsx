import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Touchable } from '@/components/Touchable';
import { fonts, frameColors, radii, spacing } from '@/constants/theme';
import type { Photo } from '@/types/report';
import { navigateBack, routes } from '@/utils/routes';

import { Thumbnail } from './Thumbnail';

interface CaptureControlsProps {
  reportId: string;
  photos: Photo[];
  isReady: boolean;
  isSaving: boolean;
  onCapture(): void;
}

export function CaptureControls({
  reportId,
  photos,
  isReady,
  isSaving,
  onCapture,
}: CaptureControlsProps) {
  const { t } = useTranslation();
  const latestPhoto = photos.at(-1);
  return (
    <View style={styles.controls}>
      <View style={styles.leftSide}>
        {latestPhoto && (
          <Touchable
            aria-label={t('camera.viewPhotos', { count: photos.length })}
            onPress={() => router.navigate(routes.photo(reportId, latestPhoto.id))}
          >
            <Thumbnail photo={latestPhoto} />
            <Badge size={22} style={styles.count} maxFontSizeMultiplier={1}>
              {photos.length}
            </Badge>
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        aria-busy={isSaving}
        disabled={!isReady || isSaving}
        onPress={onCapture}
        style={[styles.shutter, !isReady && styles.disabledShutter]}
      >
        <View style={styles.shutterCore}>
          {isSaving && <ActivityIndicator color={frameColors.accentText} />}
        </View>
      </Touchable>
      <View style={styles.rightSide}>
        <Button
          variant="frame"
          label={t('common.done')}
          isDisabled={isSaving}
          style={styles.doneButton}
          onPress={() => navigateBack(routes.step(reportId, 'visual-inspection'))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  leftSide: { flex: 1, alignItems: 'flex-start' },
  rightSide: { flex: 1, alignItems: 'flex-end' },
  doneButton: { flexGrow: 0 },
  count: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    backgroundColor: frameColors.accent,
    color: frameColors.accentText,
    fontFamily: fonts.bold,
  },
  shutter: {
    width: 78,
    height: 78,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: frameColors.text,
    borderRadius: radii.round,
  },
  disabledShutter: { opacity: 0.45 },
  shutterCore: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: frameColors.accent,
  },
});
