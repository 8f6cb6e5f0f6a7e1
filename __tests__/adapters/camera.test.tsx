import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Linking } from 'react-native';

import { camera } from '@/adapters/camera';

afterEach(() => jest.restoreAllMocks());

function renderViewfinder({ isTorchOn = false } = {}) {
  const ref = createRef();
  render(
    <camera.Viewfinder ref={ref} isTorchOn={isTorchOn} onReady={jest.fn()} onError={jest.fn()} />,
  );
  return ref.current;
}

test.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (status) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue({ status });
  expect(await camera.getPermission()).toBe(status);
});

test('reports the answer to a permission request', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ status: 'denied' });
  expect(await camera.requestPermission()).toBe('denied');
});

test('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await camera.openSettings();
  expect(openSettings).toHaveBeenCalled();
});

test('follows the orientation of the phone although the app is portrait', () => {
  renderViewfinder();
  const { props } = screen.UNSAFE_getByType(CameraView);
  expect(props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('turns the torch on', () => {
  renderViewfinder({ isTorchOn: true });
  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

test('captures without the exif and skipProcessing options', async () => {
  const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
  takePicture.mockResolvedValue({ uri: 'file:///cache/photo.jpg' });
  expect(await renderViewfinder().capturePhoto()).toBe('file:///cache/photo.jpg');
  expect(takePicture).toHaveBeenCalledWith();
});

test('rejects a capture whose file was not written', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ width: 3, height: 4 });
  await expect(renderViewfinder().capturePhoto()).rejects.toThrow('no uri');
});
