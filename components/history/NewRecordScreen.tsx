import { useClientId } from '@/hooks/useClientId';
import {
  useCreateServiceRecordMutation,
  useUpdateServiceRecordMutation,
} from '@/services/api/vehicles';

import { RecordForm } from './RecordForm';
import type { ParsedRecord } from './recordSchema';

export function NewRecordScreen({ vehicleId }: { vehicleId: string }) {
  const id = useClientId();
  const [createRecord, { isUninitialized: isFirstAttempt }] = useCreateServiceRecordMutation();
  const [updateRecord] = useUpdateServiceRecordMutation();

  async function saveRecord(values: ParsedRecord) {
    await createRecord({ id: vehicleId, serviceRecordInput: { ...values, id } }).unwrap();
    // After a lost response, a repeated create returns the stored row without the edits made since.
    if (!isFirstAttempt) await updateRecord({ id, serviceRecordInput: values }).unwrap();
  }

  return <RecordForm title="Add an entry" onSave={saveRecord} />;
}
