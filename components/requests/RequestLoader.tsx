import type { ReactNode } from 'react';

import { PendingScreen } from '@/components/common/PendingScreen';
import { getVisibleData } from '@/components/common/QueryContent';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import type { RepairRequest } from '@/services/api/generated';
import { useGetRequestQuery } from '@/services/api/repairs';

interface RequestLoaderProps {
  id: string;
  /** The header's title until the request has loaded. */
  title: string;
  /** Returns the whole screen. */
  children: (request: RepairRequest, refetch: () => unknown) => ReactNode;
}

/** Keeps a request live, and shows a screen with its loading or error state until it has data. */
export function RequestLoader({ id, title, children }: RequestLoaderProps) {
  const query = useGetRequestQuery({ id }, useLiveQueryOptions());
  const request = getVisibleData(query);
  if (request) return children(request, query.refetch);
  return <PendingScreen title={title} query={query} subject="this request" />;
}
