import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Fact, Row, ScalePressable, spacing, Text } from '@/design-system';
import type { ServiceRecord } from '@/services/api/generated';
import { formatDate } from '@/utils/date';
import { formatPrice } from '@/utils/price';
import { joinParts } from '@/utils/text';
import { formatMileage } from '@/utils/vehicle';

import { getWarrantyMark } from './records';

export function RecordRow({ record, today }: { record: ServiceRecord; today: string }) {
  const { jobId, mileageKm, priceCents, warrantyUntil } = record;
  return (
    <ScalePressable
      accessibilityHint={jobId ? 'Opens the job' : 'Edits this entry'}
      onPress={() =>
        router.push(jobId ? `/jobs/${jobId}` : `/vehicles/${record.vehicleId}/records/${record.id}`)
      }
      style={styles.row}
    >
      <Row gap="md">
        <Text fill variant="caption" color="secondary">
          {joinParts(
            formatDate(record.date, 'd MMM'),
            mileageKm !== null && formatMileage(mileageKm),
          )}
        </Text>
        {priceCents !== null && <Text variant="label">{formatPrice(priceCents)}</Text>}
      </Row>
      <Text variant="label" numberOfLines={3}>
        {record.workDone}
      </Text>
      <Text variant="caption" color="secondary">
        {joinParts(record.workshopName, !jobId && 'Added by you')}
      </Text>
      {warrantyUntil && (
        <Fact icon="shield-checkmark-outline" {...getWarrantyMark(warrantyUntil, today)} />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: spacing.md } });
