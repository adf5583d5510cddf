import { toast } from 'sonner-native';

import { PendingScreen } from '@/components/common/PendingScreen';
import { goBack } from '@/design-system';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetCatalogQuery } from '@/services/api/catalog';
import { useGetOwnWorkshopQuery } from '@/services/api/workshops';

import { WorkshopFormScreen } from './WorkshopFormScreen';

const TITLE = 'Edit profile';

function finishEditing() {
  toast.success('Profile saved.');
  goBack();
}

export function EditWorkshopScreen() {
  const catalogQuery = useGetCatalogQuery(undefined, REFETCH_OPTIONS);
  const workshopQuery = useGetOwnWorkshopQuery(undefined, REFETCH_OPTIONS);
  if (!workshopQuery.data)
    return <PendingScreen title={TITLE} query={workshopQuery} subject="the form" />;
  if (!catalogQuery.data)
    return <PendingScreen title={TITLE} query={catalogQuery} subject="the form" />;
  return (
    <WorkshopFormScreen
      title={TITLE}
      submitLabel="Save"
      catalog={catalogQuery.data}
      workshop={workshopQuery.data}
      onSaved={finishEditing}
    />
  );
}
