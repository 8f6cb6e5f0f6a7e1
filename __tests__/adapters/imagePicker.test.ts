import { launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from '@/adapters/imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('returns the URI of the picked image', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'logo.heic' }] });
  expect(await imagePicker.pickImage()).toBe('logo.heic');
});

test('returns null after a cancel', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickImage()).toBeNull();
});
