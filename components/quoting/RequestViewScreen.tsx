import { router } from 'expo-router';

import { getVisibleData, QueryContent } from '@/components/common/QueryContent';
import type { StatusLabel } from '@/components/common/statuses';
import { useReportSheet } from '@/components/moderation/useReportSheet';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { ApprovalBanner } from '@/components/workshop-setup/ApprovalBanner';
import {
  Button,
  Card,
  Header,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  Section,
  StatusPill,
  Text,
} from '@/design-system';
import { useNow, useToday } from '@/hooks/useClock';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import type { RepairRequest } from '@/services/api/generated';
import { useGetRequestQuery } from '@/services/api/repairs';
import { formatDayAndTime, formatTimeLeft } from '@/utils/date';
import { formatMileage, formatVehicleWithYear } from '@/utils/vehicle';

import { OwnQuoteCard } from './OwnQuoteCard';
import { RequestActions } from './RequestActions';
import { RequestFacts } from './RequestFacts';
import { useIsApproved } from './useIsApproved';

function getStatus({ status, job, expiresAt }: RepairRequest, now: Date): StatusLabel {
  if (status === 'open') return { label: formatTimeLeft(expiresAt, now), tone: 'brand' };
  if (job) return { label: 'Booked with you', tone: 'success' };
  const labels = {
    accepted: 'Went to another workshop',
    cancelled: 'Cancelled',
    expired: 'Expired',
  };
  return { label: labels[status], tone: 'neutral' };
}

function RequestContent({ request }: { request: RepairRequest }) {
  const { vehicle, ownQuote } = request;
  const today = useToday();
  const status = getStatus(request, useNow());
  return (
    <>
      <ApprovalBanner />
      <Row>
        <StatusPill {...status} />
      </Row>
      <Text variant="title" role="heading">
        {request.categoryName}
      </Text>
      <RequestFacts request={request} />
      <Card gap="md">
        <Text selectable>{request.description || 'The motorist has removed the description.'}</Text>
        <PhotoGrid uris={request.photoUrls} />
      </Card>
      <RowGroup>
        <ListRow
          icon="car-outline"
          title={formatVehicleWithYear(vehicle)}
          subtitle={vehicle.mileageKm === null ? null : formatMileage(vehicle.mileageKm)}
        />
        <ListRow
          icon="time-outline"
          title={request.motoristName ? `Posted by ${request.motoristName}` : 'Posted'}
          subtitle={formatDayAndTime(request.createdAt, today)}
        />
      </RowGroup>
      {ownQuote && (
        <Section title="Your quote">
          <OwnQuoteCard quote={ownQuote} />
        </Section>
      )}
    </>
  );
}

export function RequestViewScreen({ id }: { id: string }) {
  const query = useGetRequestQuery({ id }, useLiveQueryOptions());
  const isApproved = useIsApproved();
  const report = useReportSheet('request');
  const request = getVisibleData(query);

  function renderFooter() {
    const job = request?.job;
    if (job) return <Button label="Open the job" onPress={() => router.push(`/jobs/${job.id}`)} />;
    return (
      request?.status === 'open' && isApproved !== false && <RequestActions request={request} />
    );
  }

  const reportButton = request && (
    <IconButton icon="flag-outline" label="Report this request" onPress={() => report.open(id)} />
  );
  return (
    <Screen
      header={<Header title="Request" action={reportButton} />}
      footer={renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} subject="this request">
        {(loadedRequest) => <RequestContent request={loadedRequest} />}
      </QueryContent>
      {report.sheet}
    </Screen>
  );
}
