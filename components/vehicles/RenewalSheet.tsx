import { Column, Sheet, type SheetProps, Text } from '@/design-system';

import type { DueExpiry } from './expiry';
import { RenewalCard } from './RenewalCard';

export function RenewalSheet({ expiries, ...sheetProps }: SheetProps & { expiries: DueExpiry[] }) {
  return (
    <Sheet {...sheetProps} title="Renewals due">
      <Text color="secondary">
        {expiries.length > 0
          ? 'Already renewed? Move the date on, and its reminders move with it.'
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
