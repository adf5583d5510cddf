import type { ReactNode } from 'react';

import { CardsSkeleton, EmptyState, ErrorState, goBack } from '@/design-system';
import { useIsOffline } from '@/hooks/useConnection';
import { getErrorMessage, getErrorStatus } from '@/services/api/errors';

/** The part of a query hook's result that decides what shows. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  refetch: () => unknown;
}

/** Returns the data to show. Cached data wins over an error, unless the server says that it is gone. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isGone(query) ? undefined : query.currentData;
}

function isGone(query: QueryState<unknown>): boolean {
  const status = getErrorStatus(query.error);
  return query.isError && (status === 403 || status === 404);
}

export function UnavailableState({ message }: { message: string }) {
  return (
    <EmptyState
      icon="eye-off-outline"
      title="No longer available"
      message={message}
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Completes "Couldn't load …", such as "your requests". */
  subject: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or its loading, error or no-longer-available state. */
export function QueryContent<Data>({
  query,
  subject,
  skeleton,
  children,
}: QueryContentProps<Data>) {
  const isOffline = useIsOffline();
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (!query.isError) return skeleton ?? <CardsSkeleton hasTitle count={2} />;

  const message = getErrorMessage(query.error, isOffline);
  if (getErrorStatus(query.error) === 404)
    return <UnavailableState message="It may have been closed or removed." />;
  if (isGone(query)) return <UnavailableState message={message} />;
  return (
    <ErrorState title={`Couldn't load ${subject}`} message={message} onRetry={query.refetch} />
  );
}
