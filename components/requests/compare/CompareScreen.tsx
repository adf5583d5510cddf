import { router } from 'expo-router';
import { useState } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
import { isAcceptable } from '@/components/common/statuses';
import { Button, Column, EmptyState, Header, Row, Screen } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Quote, RepairRequest } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';

import { DistanceSource } from '../quotes/DistanceSource';
import { CRITERIA, type Criterion, sortQuotes } from '../quotes/ranking';
import { useAcceptSheet } from '../quotes/useAcceptSheet';
import { useRankedQuotes } from '../quotes/useRankedQuotes';
import { RequestLoader } from '../RequestLoader';
import { ComparedQuoteCard } from './ComparedQuoteCard';
import { selectPair } from './comparison';
import { ComparisonTable } from './ComparisonTable';
import { QuotePickerSheet } from './QuotePickerSheet';

const TITLE = 'Compare quotes';

/** Starts with the two best quotes of request `id` under `sort`. */
export function CompareScreen({ id, sort }: { id: string; sort?: string }) {
  const criterion = CRITERIA.find((candidate) => candidate === sort) ?? 'price';
  return (
    <RequestLoader id={id} title={TITLE}>
      {(request) => <Comparison request={request} criterion={criterion} />}
    </RequestLoader>
  );
}

function Comparison({ request, criterion }: { request: RepairRequest; criterion: Criterion }) {
  const { query, quotes, origin, locateAction } = useRankedQuotes(request);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [changedIndex, setChangedIndex] = useState(0);
  const picker = useDisclosure();
  const showRequest = () => router.dismissTo(`/requests/${request.id}`);
  const acceptSheet = useAcceptSheet(request, showRequest);
  const candidates = sortQuotes(quotes.filter(isAcceptable), criterion);
  const pair = selectPair(candidates, chosenIds);
  const otherQuotes = candidates.filter((quote) => !pair?.includes(quote));

  // Holding the first pair keeps a newly arrived quote from replacing one that is being read.
  if (pair && chosenIds.length === 0) setChosenIds(pair.map(({ id }) => id));

  function openPicker(index: number) {
    setChangedIndex(index);
    picker.open();
  }

  function replaceQuote(pickedQuote: Quote) {
    setChosenIds(
      pair?.map(({ id }, index) => (index === changedIndex ? pickedQuote.id : id)) ?? [],
    );
    picker.close();
  }

  const footer = pair && (
    <Row gap="md">
      {pair.map((quote) => (
        <Column key={quote.id} fill>
          <Button
            variant="solid"
            label={`Accept ${formatPrice(quote.priceCents)}`}
            accessibilityLabel={`Accept ${formatPrice(quote.priceCents)} from ${quote.workshop.name}`}
            onPress={() => acceptSheet.open(quote)}
          />
        </Column>
      ))}
    </Row>
  );

  return (
    <Screen header={<Header title={TITLE} />} footer={footer} onRefresh={query.refetch}>
      <QueryContent query={query} subject="the quotes">
        {() =>
          pair ? (
            <>
              <Row gap="md" align="stretch">
                {pair.map((quote, index) => (
                  <ComparedQuoteCard
                    key={quote.id}
                    quote={quote}
                    savingCents={pair[index === 0 ? 1 : 0].priceCents - quote.priceCents}
                    onChange={otherQuotes.length > 0 ? () => openPicker(index) : undefined}
                  />
                ))}
              </Row>
              <ComparisonTable pair={pair} />
              <DistanceSource origin={origin} locateAction={locateAction} />
            </>
          ) : (
            <EmptyState
              icon="git-compare-outline"
              title="Nothing to compare"
              message="Comparing needs two quotes that you can still accept."
              action={{ label: 'Back to request', onPress: showRequest }}
            />
          )
        }
      </QueryContent>
      <QuotePickerSheet {...picker.sheetProps} quotes={otherQuotes} onPick={replaceQuote} />
      {acceptSheet.sheet}
    </Screen>
  );
}
