import { router } from 'expo-router';

import { Card, PlateChip, Row, SplitRow, StatusPill, Text } from '@/design-system';
import { useNow } from '@/hooks/useClock';
import type { RepairRequest } from '@/services/api/generated';
import { formatDate, formatTimeLeft, toDate } from '@/utils/date';
import { formatPrice } from '@/utils/price';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

import { getRequestStatus } from './requestStatus';

function getSubtitle({ status, job, createdAt, expiresAt }: RepairRequest, now: Date): string {
  if (status === 'open') return formatTimeLeft(expiresAt, now);
  return job?.workshopName ?? `Posted ${formatDate(toDate(createdAt))}`;
}

function getPriceCents({ status, job, lowestPriceCents }: RepairRequest): number | null {
  if (status === 'open') return lowestPriceCents;
  return job && job.status !== 'cancelled' ? job.agreedTotalCents : null;
}

export function RequestCard({ request }: { request: RepairRequest }) {
  const { vehicle, job } = request;
  const priceCents = getPriceCents(request);
  const subtitle = getSubtitle(request, useNow());
  const price = priceCents ? (
    <>
      <Text variant="caption" color="secondary">
        {job ? 'agreed' : 'from'}
      </Text>
      <Text variant="cardTitle">{formatPrice(priceCents)}</Text>
    </>
  ) : null;

  return (
    <Card onPress={() => router.push(job ? `/jobs/${job.id}` : `/requests/${request.id}`)}>
      <Row wrap justify="space-between">
        {vehicle.plate ? <PlateChip plate={vehicle.plate} /> : null}
        <StatusPill {...getRequestStatus(request)} />
      </Row>
      <SplitRow align="flex-end" trailing={price}>
        <Text variant="cardTitle">
          {joinParts(formatVehicleName(vehicle), request.categoryName)}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </SplitRow>
    </Card>
  );
}
