import { EventEmitter } from 'node:events';

import { act, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { SocketContext } from '@/hooks/useSocket';
import { api, type Notification } from '@/services/api/generated';
import type { NotificationAdapter, NotificationPermission } from '@/services/device/notifications';
import type { AppSocket } from '@/services/realtime/socket';
import { mockFetch } from '@/test-support/fetch';
import { createTestDevice, renderWithRuntime } from '@/test-support/runtime';

import { NotificationsProvider } from '../NotificationsProvider';

const OPEN_THREAD_ID = '0198c0de-0000-7000-8000-000000000001';
const OTHER_THREAD_ID = '0198c0de-0000-7000-8000-000000000002';

jest.mock('expo-router', () => ({
  usePathname: () => '/chats/0198c0de-0000-7000-8000-000000000001',
}));
jest.mock('expo-router/js-tabs', () => ({}));
jest.mock('sonner-native', () => ({ toast: { custom: jest.fn() } }));

interface PushOptions {
  permission: NotificationPermission;
  hasGateway?: boolean;
  hasPushService?: boolean;
}

async function renderProvider({
  permission,
  hasGateway = true,
  hasPushService = true,
}: PushOptions) {
  mockFetch({ '/catalog': { providers: { push: hasGateway } }, '/me/push-token': {} });
  const filterForegroundPushes = jest.fn((_: (data: unknown) => boolean) => jest.fn());
  const notifications: Partial<NotificationAdapter> = {
    getPermission: () => Promise.resolve(permission),
    subscribeToPushToken(onToken, onError) {
      if (hasPushService) onToken({ token: 'device-token', platform: 'ios' });
      else onError();
      return jest.fn();
    },
    subscribeToOpenedPushes: () => jest.fn(),
    filterForegroundPushes,
  };
  const socket = new EventEmitter();
  const { store } = await renderWithRuntime(
    <SocketContext value={socket as unknown as AppSocket}>
      <NotificationsProvider>{null}</NotificationsProvider>
    </SocketContext>,
    createTestDevice({ notifications }),
  );
  await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));
  await waitFor(() => expect(store.dispatch(api.util.getRunningMutationsThunk())).toEqual([]));

  return {
    receiveMessage(subjectId: string) {
      const notification: Partial<Notification> = { subjectType: 'thread', subjectId };
      act(() => void socket.emit('notification:new', notification));
    },
    isPushShown: (subjectId: string) =>
      filterForegroundPushes.mock.lastCall?.[0]({
        notificationId: subjectId,
        subjectType: 'thread',
        subjectId,
      }),
  };
}

beforeEach(() => jest.clearAllMocks());

test.each<[string, PushOptions]>([
  ['permission is denied', { permission: 'denied' }],
  ['the server has no push gateway', { permission: 'granted', hasGateway: false }],
  ['the device has no push service', { permission: 'granted', hasPushService: false }],
])('a banner shows when %s', async (_, options) => {
  const { receiveMessage } = await renderProvider(options);

  receiveMessage(OTHER_THREAD_ID);

  expect(toast.custom).toHaveBeenCalledTimes(1);
});

test('when pushes work, the push shows and no banner doubles it', async () => {
  const { receiveMessage, isPushShown } = await renderProvider({ permission: 'granted' });

  receiveMessage(OTHER_THREAD_ID);

  expect(isPushShown(OTHER_THREAD_ID)).toBe(true);
  expect(toast.custom).not.toHaveBeenCalled();
});

test('no banner shows for the open thread', async () => {
  const { receiveMessage } = await renderProvider({ permission: 'denied' });

  receiveMessage(OPEN_THREAD_ID);

  expect(toast.custom).not.toHaveBeenCalled();
});

test('no push shows for the open thread', async () => {
  const { isPushShown } = await renderProvider({ permission: 'granted' });

  expect(isPushShown(OPEN_THREAD_ID)).toBe(false);
});
