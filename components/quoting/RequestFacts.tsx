import { Fact, Row, spacing } from '@/design-system';
import type { RepairRequest } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

/** The area, the photo count and the competition, as far as the workshop may see them. */
export function RequestFacts({ request }: { request: RepairRequest }) {
  const { photoUrls, quoteCount } = request;
  return (
    <Row wrap gap="xs" style={{ columnGap: spacing.lg }}>
      <Fact icon="location-outline" label={request.areaName} />
      {photoUrls.length > 0 && (
        <Fact icon="image-outline" label={formatCount(photoUrls.length, 'photo')} />
      )}
      {quoteCount === 0 && <Fact icon="flash-outline" label="No quotes yet" color="success" />}
      {quoteCount ? (
        <Fact icon="pricetag-outline" label={formatCount(quoteCount, 'quote')} />
      ) : null}
    </Row>
  );
}
