import { api, type NotificationPage } from './generated';
import { type Cursor, CURSOR_PAGING } from './paging';
import type { NotificationPermission } from '../device/notifications';
import type { Device } from '../device/types';

export const notificationsApi = api
  .enhanceEndpoints({
    addTagTypes: ['NotificationPermission'],
    endpoints: { markNotificationsRead: { invalidatesTags: ['Notifications'] } },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      notificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
        providesTags: ['Notifications'],
      }),

      // As a query, the permission is shared by all screens and read again after a visit to Settings.
      getNotificationPermission: build.query<NotificationPermission, void>({
        queryFn: async (_, { extra }) => ({
          data: await (extra as Device).notifications.getPermission(),
        }),
        providesTags: ['NotificationPermission'],
      }),
      requestNotificationPermission: build.mutation<NotificationPermission, void>({
        queryFn: async (_, { extra }) => ({
          data: await (extra as Device).notifications.requestPermission(),
        }),
        invalidatesTags: ['NotificationPermission'],
      }),
    }),
  });

export const {
  useGetNotificationPermissionQuery,
  useMarkNotificationsReadMutation,
  useNotificationPagesInfiniteQuery,
  useRequestNotificationPermissionMutation,
  useSetPushTokenMutation,
} = notificationsApi;
