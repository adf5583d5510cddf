import { router } from 'expo-router';
import { type ComponentProps, useState } from 'react';

import { PagedList } from '@/components/common/PagedList';
import { ChipGroup, EmptyState, IconButton, ScreenFrame, TabHeader } from '@/design-system';
import { REFETCH_OPTIONS } from '@/services/api/base';
import type { RequestGroup } from '@/services/api/generated';
import { useRequestPagesInfiniteQuery } from '@/services/api/repairs';

import { RequestCard } from './RequestCard';

const GROUP_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'active', label: 'In the workshop' },
  { value: 'closed', label: 'Closed' },
] as const;

const POST_ACTION = { label: 'Post a problem', onPress: () => router.push('/post') };

const EMPTY_STATES: Record<RequestGroup, ComponentProps<typeof EmptyState>> = {
  open: {
    icon: 'document-text-outline',
    title: 'No open requests',
    message: 'Post a problem and workshops will quote.',
    action: POST_ACTION,
  },
  active: {
    icon: 'construct-outline',
    title: 'Nothing in the workshop',
    message: 'Accept a quote, then follow the repair here.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'No closed requests',
    message: 'Finished, cancelled and expired requests are kept here.',
  },
};

export function MyRequestsScreen() {
  const [group, setGroup] = useState<RequestGroup>('open');
  const query = useRequestPagesInfiniteQuery({ group }, REFETCH_OPTIONS);
  return (
    <ScreenFrame
      header={
        <>
          <TabHeader title="Requests" action={<IconButton icon="add" {...POST_ACTION} />} />
          <ChipGroup label="Show" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
        </>
      }
    >
      <PagedList
        key={group}
        query={query}
        subject="your requests"
        renderItem={(request) => <RequestCard request={request} />}
        emptyState={<EmptyState {...EMPTY_STATES[group]} />}
      />
    </ScreenFrame>
  );
}
