import { router } from 'expo-router';

import { isAcceptable } from '@/components/common/statuses';
import { Chip, ChipGroup, Column, SectionLabel, SplitRow } from '@/design-system';
import type { RepairRequest } from '@/services/api/generated';

import { DistanceSource } from '../quotes/DistanceSource';
import type { Criterion } from '../quotes/ranking';
import type { useRankedQuotes } from '../quotes/useRankedQuotes';

const SORT_OPTIONS = [
  { value: 'price', label: 'Price' },
  { value: 'rating', label: 'Rating' },
  { value: 'distance', label: 'Distance' },
  { value: 'time', label: 'Time' },
] as const;

interface QuoteControlsProps {
  request: RepairRequest;
  ranking: ReturnType<typeof useRankedQuotes>;
  criterion: Criterion;
  onCriterionChange: (criterion: Criterion) => void;
}

/** The sort order, the origin of distances and Compare, above a request's quotes. */
export function QuoteControls({
  request,
  ranking,
  criterion,
  onCriterionChange,
}: QuoteControlsProps) {
  const { quotes, origin, locateAction } = ranking;
  const isOpen = request.status === 'open';
  const canCompare = quotes.filter(isAcceptable).length > 1;

  const compareButton = canCompare && (
    <Chip
      icon="git-compare-outline"
      label="Compare"
      onPress={() => router.push(`/compare/${request.id}?sort=${criterion}`)}
    />
  );

  return (
    <Column gap={isOpen ? 'md' : 'none'}>
      {!isOpen && <SectionLabel>Quotes</SectionLabel>}
      {canCompare && (
        <ChipGroup
          label="Sort by"
          options={SORT_OPTIONS}
          value={criterion}
          onChange={onCriterionChange}
        />
      )}
      {(isOpen || origin.position) && (
        <SplitRow align="center" trailing={compareButton}>
          <DistanceSource origin={origin} locateAction={isOpen ? locateAction : undefined} />
        </SplitRow>
      )}
    </Column>
  );
}
