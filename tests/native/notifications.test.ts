import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../../src/services/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const [[foregroundHandler]] = library.setNotificationHandler.mock.calls;
const url = 'wardfix://tickets/ticket-id';
const tapResponse = { notification: { request: { content: { data: { url } } } } };

beforeEach(() => jest.clearAllMocks());

test('a notification shows while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a notification carries its link', async () => {
  await notifications.showNotification({ title: 'Repair to accept', body: 'Ventilator', url });

  const [[request]] = library.scheduleNotificationAsync.mock.calls;
  expect(request.content).toMatchObject({ title: 'Repair to accept', data: { url } });
});

test('only Android creates a channel when it asks for permission', async () => {
  await notifications.requestPermission();

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('a refusal that the phone will not ask about again is blocked', async () => {
  expect(await notifications.requestPermission()).toBe('blocked');
});

test('a tap reports the link', () => {
  const tappedUrls = [];
  notifications.addTapListener((tappedUrl) => tappedUrls.push(tappedUrl));

  const [[emitResponse]] = library.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(tapResponse);

  expect(tappedUrls).toEqual([url]);
});

test('the tap that launched the app reports the link', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  const tappedUrls = [];

  notifications.addTapListener((tappedUrl) => tappedUrls.push(tappedUrl));

  expect(tappedUrls).toEqual([url]);
});
