import { type Control, useController } from 'react-hook-form';

import { FormDateField } from '@/components/forms/FormFields';
import { Column, Divider, SwitchRow } from '@/design-system';

import type { ExpiryKind } from './expiry';
import type { ParsedVehicle, VehicleFormValues } from './vehicleSchema';

interface ExpiryFieldsProps {
  control: Control<VehicleFormValues, unknown, ParsedVehicle>;
  kind: ExpiryKind;
}

export function ExpiryFields({ control, kind }: ExpiryFieldsProps) {
  const { field } = useController({ control, name: kind.reminderField });
  return (
    <Column gap="lg">
      <Divider />
      <Column>
        <FormDateField
          isClearable
          control={control}
          name={kind.dateField}
          label={`${kind.label} expiry`}
        />
        <SwitchRow
          title={`${kind.label} reminder`}
          subtitle="30 days, 7 days and 1 day before"
          value={field.value}
          onChange={field.onChange}
        />
      </Column>
    </Column>
  );
}
