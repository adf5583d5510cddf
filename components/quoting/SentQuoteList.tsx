import { router } from 'expo-router';
import { useState } from 'react';

import { PagedList } from '@/components/common/PagedList';
import { getQuoteStatus, isAcceptable } from '@/components/common/statuses';
import {
  Button,
  Card,
  ChipGroup,
  Column,
  EmptyState,
  EqualRow,
  Row,
  StatusPill,
  Text,
} from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { useItemDisclosure } from '@/hooks/useItemDisclosure';
import { REFETCH_OPTIONS } from '@/services/api/base';
import type { Quote } from '@/services/api/generated';
import { useQuotePagesInfiniteQuery } from '@/services/api/repairs';
import { formatDate, formatTimeOrDay } from '@/utils/date';
import { formatPrice } from '@/utils/price';
import { formatCount, joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

import { WithdrawSheet } from './WithdrawSheet';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'pending', label: 'Pending' },
  { value: 'accepted', label: 'Accepted' },
  { value: 'declined', label: 'Declined' },
] as const;

type Filter = (typeof FILTERS)[number]['value'];

function SentQuoteCard({ quote, onWithdraw }: { quote: Quote; onWithdraw: () => void }) {
  const { request } = quote;
  const today = useToday();
  const isPending = isAcceptable(quote);
  const title = joinParts(request && formatVehicleName(request.vehicle), request?.categoryName);
  const open = () =>
    router.push(request?.jobId ? `/jobs/${request.jobId}` : `/requests/${quote.requestId}`);
  return (
    <Card gap="md" onPress={isPending ? undefined : open}>
      <Row justify="space-between">
        <StatusPill {...getQuoteStatus(quote)} />
        <Text variant="subheading">{formatPrice(quote.priceCents)}</Text>
      </Row>
      <Column>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" color="secondary">
          {joinParts(
            formatCount(quote.estHours, 'hour'),
            request?.areaName,
            isPending
              ? `Valid until ${formatDate(quote.validUntil, 'd MMM')}`
              : formatTimeOrDay(quote.createdAt, today),
          )}
        </Text>
      </Column>
      {isPending && (
        <EqualRow>
          <Button
            isCompact
            variant="outline"
            label="Withdraw"
            accessibilityLabel={`Withdraw quote for ${title}`}
            onPress={onWithdraw}
          />
          <Button
            isCompact
            variant="solid"
            label="View"
            accessibilityLabel={`View ${title}`}
            onPress={open}
          />
        </EqualRow>
      )}
    </Card>
  );
}

export function SentQuoteList() {
  const [filter, setFilter] = useState<Filter>('all');
  const withdrawal = useItemDisclosure<Quote>();
  const query = useQuotePagesInfiniteQuery(
    { status: filter === 'all' ? undefined : filter },
    REFETCH_OPTIONS,
  );

  return (
    <>
      <PagedList
        query={query}
        subject="your quotes"
        header={<ChipGroup label="Status" options={FILTERS} value={filter} onChange={setFilter} />}
        renderItem={(quote) => (
          <SentQuoteCard quote={quote} onWithdraw={() => withdrawal.open(quote)} />
        )}
        emptyState={
          <EmptyState
            icon="pricetag-outline"
            title={filter === 'all' ? 'No quotes yet' : `No ${filter} quotes`}
            message="Open a request and send a price. It takes a few seconds."
            action={{
              label: 'See open requests',
              onPress: () => router.setParams({ tab: 'open' }),
            }}
          />
        }
      />
      {withdrawal.item && <WithdrawSheet {...withdrawal.sheetProps} quote={withdrawal.item} />}
    </>
  );
}
