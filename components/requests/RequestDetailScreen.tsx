import { RequestDetail } from './detail/RequestDetail';
import { RequestLoader } from './RequestLoader';

export function RequestDetailScreen({ id }: { id: string }) {
  return (
    <RequestLoader id={id} title="Request">
      {(request, refetch) => <RequestDetail request={request} refetchRequest={refetch} />}
    </RequestLoader>
  );
}
