import { OpeningHoursList } from '@/components/workshops/OpeningHoursList';
import { OpeningStatusLabel } from '@/components/workshops/OpeningStatusLabel';
import { Button, Card, Column, Divider, IconDisc, Row, Text, ValueRow } from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';
import type { Job } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';

/** Where and when to collect the vehicle, and the most that it costs. */
export function ReadyCard({ job }: { job: Job }) {
  const { openDirections } = useExternalApps();
  return (
    <Card gap="md" accessibilityLabel="Collection details">
      <Row gap="md">
        <IconDisc name="key-outline" tone="success" size={48} />
        <Column fill>
          <Text variant="caption" color="secondary">
            Collect it from
          </Text>
          <Text variant="label">{job.workshop.address}</Text>
        </Column>
      </Row>
      <OpeningStatusLabel openingHours={job.workshopOpeningHours} />
      <OpeningHoursList openingHours={job.workshopOpeningHours} />
      <Divider />
      <ValueRow isTotal label="Pay no more than" value={formatPrice(job.agreedTotalCents)} />
      <Button
        isCompact
        icon="navigate-outline"
        label="Directions"
        onPress={() => openDirections(job.workshop)}
      />
    </Card>
  );
}
