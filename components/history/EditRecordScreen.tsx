import { Redirect } from 'expo-router';

import { MissingRowScreen } from '@/components/common/MissingRowScreen';
import { flattenPages } from '@/services/api/paging';
import {
  useServiceRecordPagesInfiniteQuery,
  useUpdateServiceRecordMutation,
} from '@/services/api/vehicles';

import { RecordForm } from './RecordForm';

const TITLE = 'Edit entry';

export function EditRecordScreen({ vehicleId, recordId }: { vehicleId: string; recordId: string }) {
  const query = useServiceRecordPagesInfiniteQuery(vehicleId);
  const [updateRecord] = useUpdateServiceRecordMutation();
  const record = flattenPages(query.currentData).find(({ id }) => id === recordId);

  if (!record) return <MissingRowScreen title={TITLE} subject="entry" listQuery={query} />;
  if (record.jobId) return <Redirect href={`/jobs/${record.jobId}`} />;
  return (
    <RecordForm
      title={TITLE}
      record={record}
      onSave={(serviceRecordInput) => updateRecord({ id: recordId, serviceRecordInput }).unwrap()}
    />
  );
}
