import { StyleSheet } from 'react-native';

import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Column, Row, Text } from '@/design-system';
import type { ChangeOrder, ChangeOrderStatus } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';

const STATUS_LABELS: Record<ChangeOrderStatus, string> = {
  pending: 'Awaiting approval',
  approved: 'Approved',
  declined: 'Declined, not charged',
  withdrawn: 'Withdrawn, not charged',
  lapsed: 'Not answered, not charged',
};

/** A piece of extra work as a line of the price. Only an approved one counts. */
export function ChangeOrderLine({ changeOrder }: { changeOrder: ChangeOrder }) {
  const { description, status, priceCents, photoUrl } = changeOrder;
  const isApproved = status === 'approved';
  return (
    <Column gap="xs">
      <Row accessible gap="md" align="flex-start">
        <Column fill>
          <Text variant="caption" color="secondary">
            {description}
          </Text>
          <Text variant="captionStrong" color={isApproved ? 'success' : 'secondary'}>
            {STATUS_LABELS[status]}
          </Text>
        </Column>
        <Text
          variant="captionStrong"
          color={isApproved ? 'text' : 'secondary'}
          style={!isApproved && styles.excluded}
        >
          {isApproved ? `+ ${formatPrice(priceCents)}` : formatPrice(priceCents)}
        </Text>
      </Row>
      {photoUrl !== null && <PhotoGrid uris={[photoUrl]} />}
    </Column>
  );
}

const styles = StyleSheet.create({ excluded: { textDecorationLine: 'line-through' } });
