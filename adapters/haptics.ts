import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/types/services';

export const haptics: Haptics = {
  signalSelection: () => void selectionAsync(),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
