import { useExternalApps } from '@/hooks/useExternalApps';
import {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '@/services/api/notifications';

/** `status` is undefined until it is read. `requestPermission` opens Settings once the system no longer asks. */
export function useNotificationPermission() {
  const status = useGetNotificationPermissionQuery(undefined, { refetchOnFocus: true }).data;
  const [showSystemDialog] = useRequestNotificationPermissionMutation();
  const { openSettings } = useExternalApps();

  function requestPermission() {
    if (status === 'undetermined') void showSystemDialog();
    else openSettings();
  }

  return { status, requestPermission };
}
