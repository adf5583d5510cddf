import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/common/QueryContent';
import {
  Button,
  CardsSkeleton,
  Column,
  EmptyState,
  FadeInView,
  Header,
  ScreenFooter,
  ScreenFrame,
  spacing,
  useContentPadding,
  useInitialIds,
  usePullToRefresh,
} from '@/design-system';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { Quote, RepairRequest } from '@/services/api/generated';

import { QuoteCard } from '../quotes/QuoteCard';
import { type Criterion, type RankedQuote, sortQuotes } from '../quotes/ranking';
import { useAcceptSheet } from '../quotes/useAcceptSheet';
import { useRankedQuotes } from '../quotes/useRankedQuotes';
import { isClosed } from '../requestStatus';
import { QuoteControls } from './QuoteControls';
import { RequestMenu } from './RequestMenu';
import { RequestSummary } from './RequestSummary';

interface RequestDetailProps {
  request: RepairRequest;
  refetchRequest: () => unknown;
}

export function RequestDetail({ request, refetchRequest }: RequestDetailProps) {
  const ranking = useRankedQuotes(request);
  const { query, quotes } = ranking;
  const initialIds = useInitialIds(quotes);
  const [criterion, setCriterion] = useState<Criterion>('price');
  const [chatQuoteId, setChatQuoteId] = useState<string>();
  const listRef = useRef<FlashListRef<RankedQuote>>(null);
  const padding = useContentPadding();
  const pullToRefresh = usePullToRefresh(() => Promise.all([refetchRequest(), query.refetch()]));
  const openThread = useOpenThread();
  const acceptSheet = useAcceptSheet(request, () => listRef.current?.scrollToTop());
  const isOpen = request.status === 'open';

  function openChat({ id, workshopId }: Quote) {
    setChatQuoteId(id);
    openThread.run({ requestId: request.id, workshopId });
  }

  const listHeader = (
    <Column gap="md" style={{ paddingBottom: spacing.md }}>
      <RequestSummary request={request} />
      {quotes.length > 0 && (
        <QuoteControls
          request={request}
          ranking={ranking}
          criterion={criterion}
          onCriterionChange={setCriterion}
        />
      )}
    </Column>
  );

  return (
    <ScreenFrame header={<Header title="Request" action={<RequestMenu request={request} />} />}>
      <FlashList
        {...pullToRefresh}
        ref={listRef}
        data={sortQuotes(quotes, criterion)}
        keyExtractor={(quote) => quote.id}
        renderItem={({ item: quote }) => (
          <FadeInView isNew={!initialIds.has(quote.id)}>
            <View style={{ paddingBottom: spacing.md }}>
              <QuoteCard
                quote={quote}
                isOpeningChat={openThread.isRunning && chatQuoteId === quote.id}
                onChat={() => openChat(quote)}
                onAccept={() => acceptSheet.open(quote)}
              />
            </View>
          </FadeInView>
        )}
        // The default would follow the first visible card to its new index after a sort.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <QueryContent query={query} subject="the quotes" skeleton={<CardsSkeleton count={2} />}>
            {() =>
              isOpen && (
                <EmptyState
                  icon="hourglass-outline"
                  title="Your request is live"
                  message="Quotes appear here as workshops send them. You don't need to keep the app open."
                />
              )
            }
          </QueryContent>
        }
      />
      {isClosed(request) && (
        <ScreenFooter>
          <Button
            icon="refresh"
            label="Post again"
            onPress={() => router.push(`/post?from=${request.id}`)}
          />
        </ScreenFooter>
      )}
      {acceptSheet.sheet}
    </ScreenFrame>
  );
}
