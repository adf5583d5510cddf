import { REFETCH_OPTIONS } from '@/services/api/base';
import { useNotificationPagesInfiniteQuery } from '@/services/api/notifications';

export function useInbox() {
  const query = useNotificationPagesInfiniteQuery(undefined, REFETCH_OPTIONS);
  return { query, unreadCount: query.data?.pages[0]?.unreadCount ?? 0 };
}
