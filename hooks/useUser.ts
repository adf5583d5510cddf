import type { User } from '@/services/api/generated';

import { useAppSelector } from './useStore';

/** Returns the signed-in user. It is null when signed out, and while a screen unmounts after that. */
export function useUser(): User | null {
  return useAppSelector((state) => state.session.user);
}
