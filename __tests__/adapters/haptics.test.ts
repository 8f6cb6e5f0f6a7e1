import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '@/adapters/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test('signals a selection', () => {
  haptics.signalSelection();
  expect(selectionAsync).toHaveBeenCalled();
});

test.each([
  ['signalSuccess', 'success'],
  ['signalWarning', 'warning'],
])('%s sends the notification type %s', (functionName, expectedType) => {
  haptics[functionName]();
  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
