import { useUser } from '@/hooks/useUser';
import type { Role } from '@/services/api/generated';

/** Returns the viewer's role. The fallback applies only while a screen unmounts after sign-out. */
export function useRole(): Role {
  return useUser()?.role ?? 'motorist';
}
