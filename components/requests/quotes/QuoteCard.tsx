import { getQuoteStatus, isAcceptable, PARTS_GRADE_LABELS } from '@/components/common/statuses';
import {
  Button,
  Card,
  Column,
  EqualRow,
  Fact,
  Row,
  SplitRow,
  StatusPill,
  Text,
} from '@/design-system';
import { formatDate } from '@/utils/date';
import { formatDistance } from '@/utils/distance';
import { formatPrice } from '@/utils/price';
import { formatCount } from '@/utils/text';

import { MARK_LABELS, type RankedQuote } from './ranking';
import { WorkshopLink } from './WorkshopLink';

interface QuoteCardProps {
  quote: RankedQuote;
  isOpeningChat: boolean;
  onChat: () => void;
  onAccept: () => void;
}

export function QuoteCard({ quote, isOpeningChat, onChat, onAccept }: QuoteCardProps) {
  const { workshop } = quote;
  const canAccept = isAcceptable(quote);
  const isCurrent = canAccept || quote.status === 'accepted';

  const price = (
    <>
      <Text variant="subheading" color={isCurrent ? 'text' : 'secondary'}>
        {formatPrice(quote.priceCents)}
      </Text>
      {quote.mark && (
        <Text variant="captionStrong" color="success">
          {MARK_LABELS[quote.mark]}
        </Text>
      )}
      {!canAccept && <StatusPill {...getQuoteStatus(quote)} />}
    </>
  );
  return (
    <Card gap="md" accessibilityLabel={`Quote from ${workshop.name}`}>
      <SplitRow trailing={price}>
        <WorkshopLink workshop={workshop} />
      </SplitRow>
      <Column gap="sm">
        <QuoteFacts quote={quote} />
        {isCurrent && quote.note ? (
          <Text variant="caption" color="secondary">
            {quote.note}
          </Text>
        ) : null}
        {quote.isExpired && (
          <Text variant="caption" color="secondary">
            It was valid until {formatDate(quote.validUntil)}. Ask the workshop for a new quote.
          </Text>
        )}
      </Column>
      {(isCurrent || quote.isExpired) && (
        <EqualRow>
          <Button
            isCompact
            variant="outline"
            label="Chat"
            accessibilityLabel={`Chat with ${workshop.name}`}
            isLoading={isOpeningChat}
            onPress={onChat}
          />
          {canAccept && (
            <Button
              isCompact
              variant="solid"
              label="Accept"
              accessibilityLabel={`Accept ${workshop.name}`}
              onPress={onAccept}
            />
          )}
        </EqualRow>
      )}
    </Card>
  );
}

function QuoteFacts({ quote }: { quote: RankedQuote }) {
  const { distanceKm, warrantyMonths, partsGrade } = quote;
  return (
    <Row wrap style={{ columnGap: 14, rowGap: 4 }}>
      {distanceKm !== null && <Fact icon="navigate-outline" label={formatDistance(distanceKm)} />}
      <Fact icon="time-outline" label={formatCount(quote.estHours, 'hour')} />
      {warrantyMonths ? (
        <Fact icon="shield-checkmark-outline" label={`${warrantyMonths}-month warranty`} />
      ) : null}
      {partsGrade && <Fact icon="cube-outline" label={`${PARTS_GRADE_LABELS[partsGrade]} parts`} />}
    </Row>
  );
}
