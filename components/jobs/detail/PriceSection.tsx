import { Card, Column, Divider, Fact, Row, Section, Text, ValueRow } from '@/design-system';
import type { Job } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';
import { formatCount } from '@/utils/text';

import { ChangeOrderLine } from '../extra-work/ChangeOrderLine';

/** The quote with its terms, each settled change and the totals. */
export function PriceSection({ job }: { job: Job }) {
  const { finalPriceCents, warrantyMonths } = job;
  const settledChangeOrders = job.changeOrders.filter(({ status }) => status !== 'pending');
  return (
    <Section title="Price">
      <Card gap="md" accessibilityLabel="Price">
        <Column gap="xs">
          <ValueRow label="Accepted quote" value={formatPrice(job.quotePriceCents)} />
          {job.quoteNote ? <Text variant="caption">{job.quoteNote}</Text> : null}
          <Row wrap gap="md">
            <Fact icon="time-outline" label={formatCount(job.estHours, 'hour')} />
            {warrantyMonths ? (
              <Fact icon="shield-checkmark-outline" label={`${warrantyMonths}-month warranty`} />
            ) : null}
          </Row>
        </Column>
        {settledChangeOrders.map((changeOrder) => (
          <ChangeOrderLine key={changeOrder.id} changeOrder={changeOrder} />
        ))}
        <Divider />
        <ValueRow
          isTotal={finalPriceCents === null}
          label="Agreed total"
          value={formatPrice(job.agreedTotalCents)}
        />
        {finalPriceCents !== null && (
          <ValueRow isTotal label="Final price" value={formatPrice(finalPriceCents)} />
        )}
      </Card>
    </Section>
  );
}
