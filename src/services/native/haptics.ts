import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../../types/adapters';

export const haptics: Haptics = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
