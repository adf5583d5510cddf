import { PendingScreen } from '@/components/common/PendingScreen';
import { getVisibleData } from '@/components/common/QueryContent';
import { Column, Skeleton, SkeletonBlock } from '@/design-system';

import { ThreadView } from './ThreadView';
import { useThread } from './useThread';

const SKELETON_WIDTHS = ['55%', '70%', '40%', '60%'] as const;

function BubblesSkeleton() {
  return (
    <Column fill justify="flex-end">
      <Skeleton>
        {SKELETON_WIDTHS.map((width, index) => (
          <Column key={width} align={index % 2 === 0 ? 'flex-end' : 'flex-start'}>
            <SkeletonBlock width={width} height={41} />
          </Column>
        ))}
      </Skeleton>
    </Column>
  );
}

export function ThreadScreen({ threadId }: { threadId: string }) {
  const query = useThread(threadId);
  const thread = getVisibleData(query);
  if (thread)
    return <ThreadView thread={thread} isOutdated={query.isError} onRefresh={query.refetch} />;
  return (
    <PendingScreen title="Chat" query={query} subject="this chat" skeleton={<BubblesSkeleton />} />
  );
}
