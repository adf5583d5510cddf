import { QueryContent, type QueryState } from '@/components/common/QueryContent';
import { Header, Screen } from '@/design-system';

/** The loading or error state of the query that the workshop form is waiting for. */
export function PendingFormScreen({ title, query }: { title: string; query: QueryState<unknown> }) {
  return (
    <Screen header={<Header title={title} />}>
      <QueryContent query={query} subject="the form">
        {() => null}
      </QueryContent>
    </Screen>
  );
}
