import { QueryContent } from '@/components/common/QueryContent';
import {
  Avatar,
  Button,
  CardsSkeleton,
  EmptyState,
  Header,
  ListRow,
  RowGroup,
  Screen,
  Text,
} from '@/design-system';
import { REFETCH_OPTIONS } from '@/services/api/base';
import type { Block } from '@/services/api/generated';
import { useListBlocksQuery } from '@/services/api/moderation';
import { formatDate, toDate } from '@/utils/date';

import { useUnblock } from './useBlock';

function BlockRow({ block }: { block: Block }) {
  const unblock = useUnblock();
  return (
    <ListRow
      leading={<Avatar name={block.name} size={40} />}
      title={block.name}
      subtitle={`Since ${formatDate(toDate(block.createdAt))}`}
      trailing={
        <Button
          isCompact
          variant="outline"
          label="Unblock"
          accessibilityLabel={`Unblock ${block.name}`}
          isLoading={unblock.isRunning}
          onPress={() => unblock.run(block)}
        />
      }
    />
  );
}

export function BlockedScreen() {
  const query = useListBlocksQuery(undefined, REFETCH_OPTIONS);
  return (
    <Screen header={<Header title="Blocked" />} onRefresh={query.refetch}>
      <QueryContent query={query} subject="who you blocked" skeleton={<CardsSkeleton count={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="ban-outline"
              title="You haven't blocked anyone"
              message="To stop chat and new quotes with someone, open the menu in your chat with them."
            />
          ) : (
            <>
              <Text color="secondary">Chat and new quotes are stopped with everyone here.</Text>
              <RowGroup>
                {items.map((block) => (
                  <BlockRow key={block.id} block={block} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
