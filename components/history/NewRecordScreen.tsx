import { useClientId } from '@/hooks/useClientId';
import { useCreateServiceRecordMutation } from '@/services/api/vehicles';

import { RecordForm } from './RecordForm';

export function NewRecordScreen({ vehicleId }: { vehicleId: string }) {
  const id = useClientId();
  const [createRecord] = useCreateServiceRecordMutation();
  return (
    <RecordForm
      title="Add an entry"
      onSave={(values) =>
        createRecord({ id: vehicleId, serviceRecordInput: { ...values, id } }).unwrap()
      }
    />
  );
}
