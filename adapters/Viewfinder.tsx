import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from '@/types/services';

export function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      // Without `exif` and `skipProcessing`, Android rotates the pixels upright.
      const picture = await cameraRef.current?.takePictureAsync();
      // iOS resolves without a URI when it cannot write the file.
      if (!picture?.uri) throw new Error('takePictureAsync returned no uri.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={styles.camera}
      facing="back"
      ratio="4:3"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
});
