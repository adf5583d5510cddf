import { useSocketEvent } from '@/hooks/useSocket';
import { useAppDispatch } from '@/hooks/useStore';
import { baseApi } from '@/services/api/base';
import { getJobTags, getRequestTags } from '@/services/api/repairs';

type Tags = Readonly<Parameters<typeof baseApi.util.invalidateTags>[0]>;

/** Refetches what the server says has changed. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const invalidate = (tags: Tags) => void dispatch(baseApi.util.invalidateTags([...tags]));

  useSocketEvent('request:updated', ({ id }) => invalidate(getRequestTags(id)));
  useSocketEvent('job:updated', ({ id }) => invalidate(getJobTags(id)));
  useSocketEvent('workshop:updated', () =>
    invalidate(['Workshops', 'Staff', 'Requests', 'Dashboard']),
  );
  useSocketEvent('access:changed', () => invalidate(['User', 'Staff']));
}
