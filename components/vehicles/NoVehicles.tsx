import { EmptyState, ListRow, RowGroup } from '@/design-system';

export function NoVehicles() {
  return (
    <>
      <EmptyState
        icon="car-outline"
        title="No vehicles yet"
        message="The plate is enough to add your first."
      />
      <RowGroup>
        <ListRow
          icon="pricetags-outline"
          title="Get quotes faster"
          subtitle="Post a problem in a few taps"
        />
        <ListRow
          icon="alarm-outline"
          title="Renew on time"
          subtitle="Reminders for road tax and insurance"
        />
        <ListRow
          icon="document-text-outline"
          title="Keep its history"
          subtitle="Every service, ready for the next owner"
        />
      </RowGroup>
    </>
  );
}
