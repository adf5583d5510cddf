import { Header, Screen } from '@/design-system';

import { QueryContent, type QueryState, UnavailableState } from './QueryContent';

interface MissingRowScreenProps {
  title: string;
  /** A noun such as "vehicle". */
  subject: string;
  listQuery: QueryState<unknown> & { isFetching: boolean };
}

/** The loading, error or no-longer-available screen of a row that `listQuery` does not hold. */
export function MissingRowScreen({ title, subject, listQuery }: MissingRowScreenProps) {
  // Only a list that has just loaded proves that the row is gone.
  const isSettled = !listQuery.isFetching && !listQuery.isError;
  return (
    <Screen header={<Header title={title} />}>
      <QueryContent
        query={{ ...listQuery, currentData: isSettled ? listQuery.currentData : undefined }}
        subject={`this ${subject}`}
      >
        {() => <UnavailableState message={`This ${subject} has been deleted.`} />}
      </QueryContent>
    </Screen>
  );
}
