import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Card, Column, EqualRow, Row, StatusPill, Text } from '@/design-system';
import { useRole } from '@/hooks/useUser';
import type { ChangeOrder, Job } from '@/services/api/generated';
import {
  useApproveChangeOrderMutation,
  useDeclineChangeOrderMutation,
  useWithdrawChangeOrderMutation,
} from '@/services/api/repairs';
import { formatPrice } from '@/utils/price';
import { formatCount } from '@/utils/text';

import { listPendingChangeOrders } from '../jobState';
import { PENDING_APPROVAL_LABELS } from '../jobText';
import { AnswerButton } from './AnswerButton';

/** A card for each piece of extra work that awaits the motorist's answer. */
export function PendingChangeOrders({ job }: { job: Job }) {
  return listPendingChangeOrders(job).map((changeOrder) => (
    <PendingCard key={changeOrder.id} job={job} changeOrder={changeOrder} />
  ));
}

function PendingCard({ job, changeOrder }: { job: Job; changeOrder: ChangeOrder }) {
  const { id, description, priceCents, extraHours, photoUrl } = changeOrder;
  const role = useRole();
  const [approveChangeOrder] = useApproveChangeOrderMutation();
  const [declineChangeOrder] = useDeclineChangeOrderMutation();
  const [withdrawChangeOrder] = useWithdrawChangeOrderMutation();
  const price = formatPrice(priceCents);
  const currentTotal = formatPrice(job.agreedTotalCents);
  const nextTotal = formatPrice(job.agreedTotalCents + priceCents);

  return (
    <Card gap="md" accessibilityLabel={`Extra work: ${description}`}>
      <Row wrap justify="space-between">
        <StatusPill {...PENDING_APPROVAL_LABELS[role]} />
        <Text variant="cardTitle">+ {price}</Text>
      </Row>
      <Column gap="xs">
        <Text variant="label">{description}</Text>
        <Text variant="caption" color="secondary">
          {extraHours > 0 && `Adds about ${formatCount(extraHours, 'hour')}. `}
          The total would be {nextTotal}.
        </Text>
      </Column>
      {photoUrl !== null && <PhotoGrid uris={[photoUrl]} />}
      {role === 'motorist' ? (
        <EqualRow>
          <AnswerButton
            label="Decline"
            title="Decline this extra work?"
            message={`You won't be charged for it. Your agreed total stays ${currentTotal}.`}
            isDestructive
            description={description}
            sendAnswer={() => declineChangeOrder({ id }).unwrap()}
          />
          <AnswerButton
            label="Approve"
            title={`Approve ${price} of extra work?`}
            message={`Your agreed total goes from ${currentTotal} to ${nextTotal}. You can't undo this.`}
            description={description}
            sendAnswer={() => approveChangeOrder({ id }).unwrap()}
          />
        </EqualRow>
      ) : (
        <AnswerButton
          label="Withdraw"
          title="Withdraw this extra work?"
          message={`The agreed total stays ${currentTotal}.`}
          isDestructive
          description={description}
          sendAnswer={() => withdrawChangeOrder({ id }).unwrap()}
        />
      )}
    </Card>
  );
}
