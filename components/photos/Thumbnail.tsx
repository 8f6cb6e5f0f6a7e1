import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { cardColors, radii } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { getThumbnailPath } from '@/domain/filePaths';
import type { Photo } from '@/types/report';

export function Thumbnail({ photo }: { photo: Photo }) {
  const { fileStore } = useServices();
  const uri = fileStore.getUri(getThumbnailPath(photo.fileUri));
  // The disk cache would keep a copy of a deleted photo.
  return <Image source={{ uri }} alt="" cachePolicy="memory" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 58,
    height: 58,
    borderRadius: radii.control,
    backgroundColor: cardColors.divider,
  },
});
