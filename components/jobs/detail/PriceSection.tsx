import type { ReactNode } from 'react';

import { Card, Divider, Section, ValueRow } from '@/design-system';
import type { Job } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';

import { ChangeOrderLine } from '../extra-work/ChangeOrderLine';

/** The quote, each settled change and the totals. `children` follow them. */
export function PriceSection({ job, children }: { job: Job; children?: ReactNode }) {
  const { finalPriceCents } = job;
  const settledChangeOrders = job.changeOrders.filter(({ status }) => status !== 'pending');
  return (
    <Section title="Price">
      <Card gap="md" accessibilityLabel="Price">
        <ValueRow label="Accepted quote" value={formatPrice(job.quotePriceCents)} />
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
        {children}
      </Card>
    </Section>
  );
}
