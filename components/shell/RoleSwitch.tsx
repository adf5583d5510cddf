import type { ReactNode } from 'react';

import { useUser } from '@/hooks/useUser';
import type { Role } from '@/services/api/generated';

/** Shows the screen of the user's role, for a route that both roles share. */
export function RoleSwitch(screens: Record<Role, ReactNode>) {
  const role = useUser()?.role;
  return role ? screens[role] : null;
}
