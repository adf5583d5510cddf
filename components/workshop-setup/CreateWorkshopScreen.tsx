import { PendingScreen } from '@/components/common/PendingScreen';
import { useNotificationPrompt } from '@/components/notifications/useNotificationPrompt';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetCatalogQuery } from '@/services/api/catalog';

import { WorkshopFormScreen } from './WorkshopFormScreen';

const TITLE = 'Your workshop';

/** The root navigator replaces this screen with Home once the user has a workshop. */
export function CreateWorkshopScreen() {
  const catalogQuery = useGetCatalogQuery(undefined, REFETCH_OPTIONS);
  const promptForNotifications = useNotificationPrompt();
  if (!catalogQuery.data)
    return <PendingScreen title={TITLE} query={catalogQuery} subject="the form" />;
  return (
    <WorkshopFormScreen
      title={TITLE}
      submitLabel="Send for approval"
      catalog={catalogQuery.data}
      onSaved={() => promptForNotifications('workshop')}
    />
  );
}
