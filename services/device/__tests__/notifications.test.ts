import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const native = jest.mocked(Notifications);

function buildStatus(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function getFirstTokenResult() {
  return new Promise((resolve) =>
    notifications.subscribeToPushToken(resolve, () => resolve('error')),
  );
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [buildStatus(true, true), 'granted'],
  [buildStatus(false, true), 'undetermined'],
  [buildStatus(false, false), 'denied'],
])('the system status %j is %s', async (status, expectedPermission) => {
  native.getPermissionsAsync.mockResolvedValue(status);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('asking for permission creates a channel on Android only', async () => {
  native.requestPermissionsAsync.mockResolvedValue(buildStatus(true, true));

  await notifications.requestPermission();

  expect(native.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test("the push token is the device's own, with its platform", async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });

  expect(await getFirstTokenResult()).toEqual({ token: 'device-token', platform: Platform.OS });
});

test('a device without a push service reports an error', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await getFirstTokenResult()).toBe('error');
});

test('no push-token call is made in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);

  expect(await getFirstTokenResult()).toBe('error');
  expect(native.addPushTokenListener).not.toHaveBeenCalled();
});

test('the push that launched the app is reported and then cleared', () => {
  const data: Record<string, unknown> = { subjectType: 'job' };
  const response = { notification: { request: { content: { data } } } };
  native.getLastNotificationResponse.mockReturnValue(
    response as Notifications.NotificationResponse,
  );
  const onOpen = jest.fn();

  notifications.subscribeToOpenedPushes(onOpen);

  expect(onOpen).toHaveBeenCalledWith(data);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});
