import { router } from 'expo-router';

import { getCategoryIcon } from '@/components/common/categoryIcons';
import { PagedList } from '@/components/common/PagedList';
import { ApprovalBanner } from '@/components/workshop-setup/ApprovalBanner';
import { Card, Column, EmptyState, IconDisc, Row, Text } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import type { RepairRequest } from '@/services/api/generated';
import { useOpenRequestPagesInfiniteQuery } from '@/services/api/repairs';
import { formatTimeOrDay } from '@/utils/date';
import { joinParts } from '@/utils/text';
import { formatVehicleWithYear } from '@/utils/vehicle';

import { RequestFacts } from './RequestFacts';
import { useIsApproved } from './useIsApproved';

function OpenRequestCard({ request }: { request: RepairRequest }) {
  const today = useToday();
  return (
    <Card gap="md" onPress={() => router.push(`/requests/${request.id}`)}>
      <Row gap="md" align="flex-start">
        <IconDisc name={getCategoryIcon(request.category)} size={44} />
        <Column fill>
          <Text variant="cardTitle">{request.categoryName}</Text>
          <Text variant="caption" color="secondary">
            {joinParts(
              formatVehicleWithYear(request.vehicle),
              formatTimeOrDay(request.createdAt, today),
            )}
          </Text>
        </Column>
      </Row>
      <Text numberOfLines={2}>{request.description}</Text>
      <RequestFacts request={request} />
    </Card>
  );
}

export function OpenRequestList() {
  const query = useOpenRequestPagesInfiniteQuery(undefined, useLiveQueryOptions());
  const isApproved = useIsApproved();
  return (
    <PagedList
      query={query}
      subject="open requests"
      header={isApproved === false ? <ApprovalBanner /> : undefined}
      renderItem={(request) => <OpenRequestCard request={request} />}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          title="You're all caught up"
          message="New requests in your areas appear here as they are posted."
          action={{ label: 'Review my areas', onPress: () => router.push('/workshop/edit') }}
        />
      }
    />
  );
}
