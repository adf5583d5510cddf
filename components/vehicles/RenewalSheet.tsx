import { Column, Sheet, type SheetProps, Text } from '@/design-system';

import type { DueExpiry } from './expiry';
import { RenewalCard } from './RenewalCard';

export function RenewalSheet({ expiries, ...sheetProps }: SheetProps & { expiries: DueExpiry[] }) {
  return (
    <Sheet {...sheetProps} title="Renewals due">
      <Text color="secondary">
        {expiries.length > 0
          ? 'Once you have renewed, update the date here. Its reminders follow.'
          : 'Nothing is due in the next 30 days.'}
      </Text>
      <Column gap="md">
        {expiries.map((expiry) => (
          <RenewalCard
            key={expiry.vehicle.id + expiry.kind.dateField}
            expiry={expiry}
            onRenewed={expiries.length === 1 ? sheetProps.onClose : undefined}
            onNavigate={sheetProps.onClose}
          />
        ))}
      </Column>
    </Sheet>
  );
}
