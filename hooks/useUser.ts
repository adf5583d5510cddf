import type { Role, User } from '@/services/api/generated';

import { useAppSelector } from './useStore';

/** Returns the signed-in user. It is null when signed out, and while a screen unmounts after that. */
export function useUser(): User | null {
  return useAppSelector((state) => state.session.user);
}

/** Returns the viewer's role. The fallback applies only while a screen unmounts after sign-out. */
export function useRole(): Role {
  return useUser()?.role ?? 'motorist';
}
