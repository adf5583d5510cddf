import { useForm, useFormState } from 'react-hook-form';
import { toast } from 'sonner-native';

import { createResolver } from '@/components/forms/createResolver';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useNotificationPrompt } from '@/components/notifications/useNotificationPrompt';
import { Button, goBack, Header, Screen } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import type { Vehicle } from '@/services/api/generated';

import { DeleteVehicleButton } from './DeleteVehicleButton';
import { EXPIRY_KINDS } from './expiry';
import { ExpiryFields } from './ExpiryFields';
import { VehicleFields } from './VehicleFields';
import { type ParsedVehicle, toVehicleFormValues, vehicleSchema } from './vehicleSchema';

interface VehicleFormProps {
  title: string;
  /** The vehicle being edited. */
  vehicle?: Vehicle;
  onSave: (vehicleInput: ParsedVehicle) => Promise<unknown>;
}

export function VehicleForm({ title, vehicle, onSave }: VehicleFormProps) {
  const form = useForm({
    resolver: createResolver(vehicleSchema),
    // Untouched fields follow a refetch, so that a save never restores a stale cached value.
    values: toVehicleFormValues(vehicle),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const leaveGuard = useLeaveGuard(useFormState({ control }).isDirty);
  const promptForNotifications = useNotificationPrompt();

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    await onSave(values);
    toast.success(`${values.plate} saved.`);
    leaveGuard.allowLeaving();
    goBack();
    if (EXPIRY_KINDS.some((kind) => values[kind.dateField] && values[kind.reminderField])) {
      promptForNotifications('expiry');
    }
  });

  return (
    <Screen
      gap="lg"
      header={<Header title={title} />}
      footer={<Button label="Save vehicle" isLoading={isSubmitting} onPress={submit} />}
    >
      <VehicleFields
        form={form}
        plateHint={vehicle ? undefined : 'The plate is enough. You can add the rest later.'}
      />
      {EXPIRY_KINDS.map((kind) => (
        <ExpiryFields key={kind.dateField} control={control} kind={kind} />
      ))}
      {vehicle && <DeleteVehicleButton vehicle={vehicle} onDeleted={leaveGuard.allowLeaving} />}
      {leaveGuard.sheet}
    </Screen>
  );
}
