import { Card, Column, Divider, IconDisc, Row, Text } from '@/design-system';
import type { DriverProfile } from '@/services/api/generated';
import { formatDate, toDate } from '@/utils/date';

export function LicenceCard({ profile }: { profile: DriverProfile }) {
  const facts = { Class: profile.licenceClass, Validity: profile.licenceValidity };
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconDisc name="card-outline" size={48} />
        <Column fill>
          <Text variant="cardTitle">Driving licence</Text>
          <Text variant="caption" color="secondary">
            {profile.importedAt
              ? `Last imported ${formatDate(toDate(profile.importedAt))}`
              : 'Added by you'}
          </Text>
        </Column>
      </Row>
      <Divider />
      {Object.entries(facts).map(([label, value]) => (
        <Column key={label}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant={value ? 'subheading' : 'body'} color={value ? 'text' : 'secondary'}>
            {value ?? 'Not added'}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
