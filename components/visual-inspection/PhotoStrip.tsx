import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { frameColors, radii, spacing } from '@/constants/theme';
import type { Photo } from '@/types/report';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

/** As many as fit the narrowest phone. The last one stands for the rest. */
const MAX_THUMBNAIL_COUNT = 4;

export function PhotoStrip({ photos }: { photos: Photo[] }) {
  const { t } = useTranslation();
  const hiddenCount = photos.length - MAX_THUMBNAIL_COUNT;
  return (
    <View style={styles.strip}>
      {photos.slice(0, MAX_THUMBNAIL_COUNT).map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={joinParts([
            t('photo.position', { number: index + 1, total: photos.length }),
            photo.caption,
          ])}
          onPress={() => router.navigate(routes.photo(photo.reportId, photo.id))}
        >
          <Thumbnail photo={photo} />
          {hiddenCount > 0 && index === MAX_THUMBNAIL_COUNT - 1 && (
            <View style={styles.overflow}>
              <AppText variant="title" color={frameColors.text} maxFontSizeMultiplier={1.2}>
                {`+${hiddenCount + 1}`}
              </AppText>
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm },
  overflow: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: frameColors.backdrop,
  },
});
