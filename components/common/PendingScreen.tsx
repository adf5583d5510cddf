import type { ReactNode } from 'react';

import { Header, Screen } from '@/design-system';

import { QueryContent, type QueryState } from './QueryContent';

interface PendingScreenProps {
  title: string;
  query: QueryState<unknown>;
  /** Completes "Couldn't load …". */
  subject: string;
  skeleton?: ReactNode;
}

/** The loading, error or no-longer-available state of a screen that cannot render without its data. */
export function PendingScreen({ title, ...contentProps }: PendingScreenProps) {
  return (
    <Screen header={<Header title={title} />}>
      <QueryContent {...contentProps}>{() => null}</QueryContent>
    </Screen>
  );
}
