import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { ImageOffIcon } from '@/constants/icons';
import { frameColors, spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import type { Photo } from '@/types/report';

import { useZoomGesture, type SwipeHandler } from './useZoomGesture';

export function ZoomablePhoto({ photo, onSwipe }: { photo: Photo; onSwipe: SwipeHandler }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { gesture, animatedStyle, handleLayout } = useZoomGesture(onSwipe);
  const [isUnavailable, setIsUnavailable] = useState(false);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.stage} onLayout={handleLayout} collapsable={false}>
        {isUnavailable ? (
          <>
            <ImageOffIcon size={44} color={frameColors.secondaryText} />
            <AppText color={frameColors.secondaryText}>{t('photo.unavailable')}</AppText>
          </>
        ) : (
          <Animated.View style={[styles.photo, animatedStyle]}>
            <Image
              source={{ uri: fileStore.getUri(photo.fileUri) }}
              alt={photo.caption || t('photo.description')}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              onError={() => setIsUnavailable(true)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
  },
  photo: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
