import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  CardsSkeleton,
  FadeInView,
  spacing,
  useContentPadding,
  useInitialIds,
  usePullToRefresh,
} from '@/design-system';
import { flattenPages, type Page } from '@/services/api/paging';

import { getVisibleData, QueryContent, type QueryState } from './QueryContent';

interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  /** Completes "Couldn't load …". */
  subject: string;
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem: (item: Item, index: number) => ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  skeleton?: ReactNode;
  gap?: number;
}

/** Fills a `ScreenFrame` with an infinite query: its states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, gap = spacing.md } = props;
  const items = flattenPages(getVisibleData(query));
  const initialIds = useInitialIds(items);
  const padding = useContentPadding();
  const pullToRefresh = usePullToRefresh(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      {...pullToRefresh}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <FadeInView isNew={!initialIds.has(item.id)}>
          <View style={{ paddingBottom: gap }}>{props.renderItem(item, index)}</View>
        </FadeInView>
      )}
      // The default would keep a new first row out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={props.header && { paddingBottom: spacing.md }}
      ListEmptyComponent={
        <QueryContent
          query={query}
          subject={props.subject}
          skeleton={props.skeleton ?? <CardsSkeleton />}
        >
          {() => props.emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            label="Show more"
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}
