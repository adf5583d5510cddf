import { toast } from 'sonner-native';

import { goBack } from '@/design-system';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetCatalogQuery } from '@/services/api/catalog';
import { useGetOwnWorkshopQuery } from '@/services/api/workshops';

import { PendingFormScreen } from './PendingFormScreen';
import { WorkshopFormScreen } from './WorkshopFormScreen';

const TITLE = 'Edit profile';

function finishEditing() {
  toast.success('Profile saved');
  goBack();
}

export function EditWorkshopScreen() {
  const catalogQuery = useGetCatalogQuery(undefined, REFETCH_OPTIONS);
  const workshopQuery = useGetOwnWorkshopQuery(undefined, REFETCH_OPTIONS);
  if (!workshopQuery.data) return <PendingFormScreen title={TITLE} query={workshopQuery} />;
  if (!catalogQuery.data) return <PendingFormScreen title={TITLE} query={catalogQuery} />;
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
