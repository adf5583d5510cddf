import type { ReactNode } from 'react';

import { PermissionSheet } from './PermissionSheet';
import { useIncomingNotifications } from './useIncomingNotifications';

export function NotificationsProvider({ children }: { children: ReactNode }) {
  useIncomingNotifications();
  return (
    <>
      {children}
      <PermissionSheet />
    </>
  );
}
