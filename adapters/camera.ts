import { Camera as ExpoCamera } from 'expo-camera';
import { Linking } from 'react-native';

import type { Camera } from '@/types/services';

import { Viewfinder } from './Viewfinder';

// `canAskAgain` can be stale on Android, so it is not passed on: a refused request costs nothing.
export const camera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
