import { getQuoteStatus, PARTS_GRADE_LABELS } from '@/components/common/statuses';
import { Card, Divider, Row, StatusPill, Text, ValueRow } from '@/design-system';
import type { Quote } from '@/services/api/generated';
import { formatDate } from '@/utils/date';
import { formatPrice } from '@/utils/price';
import { formatCount } from '@/utils/text';

export function OwnQuoteCard({ quote }: { quote: Quote }) {
  const { breakdown, partsGrade, warrantyMonths, earliestDropOffDate } = quote;
  return (
    <Card>
      <Row justify="space-between">
        <StatusPill {...getQuoteStatus(quote)} />
        <Text variant="subheading">{formatPrice(quote.priceCents)}</Text>
      </Row>
      {quote.note ? <Text>{quote.note}</Text> : null}
      <Divider />
      {breakdown && (
        <>
          <ValueRow label="Parts" value={formatPrice(breakdown.partsCents)} />
          <ValueRow label="Labour" value={formatPrice(breakdown.labourCents)} />
          <ValueRow label="Fees" value={formatPrice(breakdown.feesCents)} />
        </>
      )}
      <ValueRow label="Estimated time" value={formatCount(quote.estHours, 'hour')} />
      {partsGrade && <ValueRow label="Parts grade" value={PARTS_GRADE_LABELS[partsGrade]} />}
      {warrantyMonths !== null && (
        <ValueRow label="Warranty" value={formatCount(warrantyMonths, 'month')} />
      )}
      {earliestDropOffDate !== null && (
        <ValueRow label="Earliest drop-off" value={formatDate(earliestDropOffDate)} />
      )}
      <ValueRow label="Valid until" value={formatDate(quote.validUntil)} />
    </Card>
  );
}
