import { useState } from 'react';

import { PagedList } from '@/components/common/PagedList';
import {
  Avatar,
  Column,
  Row,
  ScreenFrame,
  Skeleton,
  SkeletonBlock,
  spacing,
  TabHeader,
  TopTabs,
} from '@/design-system';
import { useGetUnreadCountsQuery, useThreadPagesInfiniteQuery } from '@/services/api/chat';
import type { ThreadKind, UnreadCounts } from '@/services/api/generated';

import { ThreadListEmptyState } from './ThreadListEmptyState';
import { ThreadRow } from './ThreadRow';

const SKELETON_ROW_COUNT = 5;

function ThreadsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md" style={{ paddingTop: spacing.md }}>
          <Avatar name="" />
          <Column fill gap="sm">
            <SkeletonBlock width="50%" />
            <SkeletonBlock width="80%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

/** Starts on General only when that is where the tab bar's badge points. */
function getInitialKind(unreadCounts: UnreadCounts | undefined): ThreadKind {
  return unreadCounts?.job === 0 && unreadCounts.general > 0 ? 'general' : 'job';
}

export function ChatListScreen() {
  const { data: unreadCounts } = useGetUnreadCountsQuery();
  const [kind, setKind] = useState(() => getInitialKind(unreadCounts));
  // ChatProvider holds these queries too, and refetches them.
  const threads = useThreadPagesInfiniteQuery(kind);

  return (
    <ScreenFrame
      header={
        <>
          <TabHeader title="Chats" />
          <TopTabs
            label="Chat type"
            value={kind}
            onChange={setKind}
            options={[
              { value: 'job', label: 'Jobs', count: unreadCounts?.job },
              { value: 'general', label: 'General', count: unreadCounts?.general },
            ]}
          />
        </>
      }
    >
      <PagedList
        key={kind}
        query={threads}
        subject="your chats"
        gap={0}
        skeleton={<ThreadsSkeleton />}
        emptyState={<ThreadListEmptyState kind={kind} />}
        renderItem={(thread) => <ThreadRow thread={thread} />}
      />
    </ScreenFrame>
  );
}
