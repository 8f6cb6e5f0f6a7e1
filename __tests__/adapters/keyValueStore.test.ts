import { keyValueStore } from '@/adapters/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('returns a stored value', async () => {
  await keyValueStore.setItem('language', 'de');
  expect(await keyValueStore.getItem('language')).toBe('de');
});

test('returns null for an unknown key', async () => {
  expect(await keyValueStore.getItem('unknown')).toBeNull();
});
