import { Button, Card, Divider, Section, Text } from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useDevice } from '@/hooks/useRuntime';
import type { Workshop } from '@/services/api/generated';

import { OpeningHoursList } from './OpeningHoursList';

export function LocationSection({ workshop }: { workshop: Workshop }) {
  const { Map } = useDevice();
  const { openDirections } = useExternalApps();
  const { id, name, lat, lng, openingHours } = workshop;
  const hasHours = openingHours.length > 0;
  return (
    <Section title={hasHours ? 'Location and hours' : 'Location'}>
      <Map
        label={`Map of ${name}`}
        height={160}
        centre={{ lat, lng }}
        spanKm={0.8}
        markers={[{ id, title: name, lat, lng }]}
        selectedMarkerId={id}
      />
      <Card gap="md">
        <Text variant="label" selectable>
          {workshop.address}
        </Text>
        <Button
          isCompact
          variant="outline"
          icon="navigate-outline"
          label="Directions"
          onPress={() => openDirections(workshop)}
        />
        {hasHours && <Divider />}
        <OpeningHoursList openingHours={openingHours} />
      </Card>
    </Section>
  );
}
