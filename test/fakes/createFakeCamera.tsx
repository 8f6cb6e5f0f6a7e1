import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPermission, ViewfinderProps } from '@/types/services';

import type { FakeDevice } from './createFakeDevice';

/** A camera whose viewfinder is ready on mount. Assign `permission` to change the access. */
export function createFakeCamera(device: FakeDevice) {
  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({ capturePhoto: async () => device.createTemporaryImage() }));
    return <View aria-label="Viewfinder" />;
  }

  const camera = {
    permission: 'granted' as CameraPermission,
    getPermission: async () => camera.permission,
    requestPermission: jest.fn(async () => camera.permission),
    openSettings: jest.fn(async () => {}),
    Viewfinder,
  };
  return camera;
}
