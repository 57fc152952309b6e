import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { getPermissionStatus } from './permissions';
import type { Notifications } from '../../types/adapters';

const CHANNEL_ID = 'action-items';

// Without a handler, a notification is not shown while the app is in the foreground.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifications: Notifications = {
  getPermission: async () => getPermissionStatus(await getPermissionsAsync()),

  async requestPermission() {
    // Android shows its permission prompt only once a channel exists.
    await createChannel();
    return getPermissionStatus(await requestPermissionsAsync());
  },

  async showNotification({ title, body, url }) {
    await createChannel();
    await scheduleNotificationAsync({
      identifier: url,
      content: { title, body, sound: true, data: { url } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAllNotifications: () => dismissAllNotificationsAsync(),

  addTapListener(listener) {
    function handleResponse(response: NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      clearLastNotificationResponse();
      listener(url);
    }
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tasks that need you',
    importance: AndroidImportance.HIGH,
  });
}
