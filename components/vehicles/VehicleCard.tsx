import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Column,
  Divider,
  Icon,
  IconButton,
  PlateChip,
  Row,
  sizes,
  spacing,
  Text,
} from '@/design-system';
import type { Vehicle } from '@/services/api/generated';
import { formatVehicleName, formatYearAndMileage } from '@/utils/vehicle';

import { EXPIRY_KINDS } from './expiry';
import { ExpiryRow } from './ExpiryRow';

export function VehicleCard({ vehicle, today }: { vehicle: Vehicle; today: string }) {
  const details = formatYearAndMileage(vehicle);
  return (
    <View>
      <Card gap="md" onPress={() => router.push(`/vehicles/${vehicle.id}`)}>
        <Column gap="sm" align="flex-start" style={styles.heading}>
          <PlateChip plate={vehicle.plate} />
          <Column>
            <Text variant="cardTitle">{formatVehicleName(vehicle, 'No make or model yet')}</Text>
            {details ? (
              <Text variant="caption" color="secondary">
                {details}
              </Text>
            ) : null}
          </Column>
        </Column>
        <Divider />
        {EXPIRY_KINDS.map((kind) => (
          <ExpiryRow key={kind.dateField} vehicle={vehicle} kind={kind} today={today} />
        ))}
        <Divider />
        <Row>
          <Text fill variant="label">
            Service history
          </Text>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Row>
      </Card>
      {/* A sibling of the card, since a screen reader cannot reach a button inside a button. */}
      <View style={styles.editButton}>
        <IconButton
          icon="create-outline"
          label={`Edit ${vehicle.plate}`}
          onPress={() => router.push(`/vehicles/${vehicle.id}/edit`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: sizes.touchTarget + spacing.sm },
  editButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
