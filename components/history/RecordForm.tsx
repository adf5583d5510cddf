import { useForm, useFormState } from 'react-hook-form';
import { toast } from 'sonner-native';

import { createResolver } from '@/components/forms/createResolver';
import { FormDateField, FormPriceField, FormTextField } from '@/components/forms/FormFields';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { Button, goBack, Header, Screen } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { useSubmit } from '@/hooks/useSubmit';
import type { ServiceRecord } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';

import { DeleteRecordButton } from './DeleteRecordButton';
import { type ParsedRecord, recordSchema, toRecordFormValues } from './recordSchema';

interface RecordFormProps {
  title: string;
  /** The manual entry being edited. */
  record?: ServiceRecord;
  onSave: (recordInput: ParsedRecord) => Promise<unknown>;
}

export function RecordForm({ title, record, onSave }: RecordFormProps) {
  const form = useForm({
    resolver: createResolver(recordSchema),
    values: toRecordFormValues(record),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const today = useToday();
  const leaveGuard = useLeaveGuard(useFormState({ control }).isDirty);

  function closeForm(message: string) {
    toast.success(message);
    leaveGuard.allowLeaving();
    goBack();
  }

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    await onSave(values);
    closeForm('Entry saved.');
  });

  return (
    <Screen
      gap="lg"
      header={<Header title={title} />}
      footer={<Button label="Save entry" isLoading={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        multiline
        control={control}
        name="workDone"
        label="Work done"
        placeholder="e.g. Engine oil and filter, tyre rotation"
        autoCapitalize="sentences"
        characterLimit={LIMITS.ServiceRecordInput.workDone.maxLength}
      />
      <FormDateField control={control} name="date" label="Service date" maximumDate={today} />
      <FormTextField
        control={control}
        name="workshopName"
        label="Workshop (optional)"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormPriceField control={control} name="priceCents" label="Price (optional)" />
      <FormTextField
        control={control}
        name="mileageKm"
        label="Mileage (optional)"
        suffix="km"
        inputMode="numeric"
      />
      {record && (
        <DeleteRecordButton recordId={record.id} onDeleted={() => closeForm('Entry deleted.')} />
      )}
      {leaveGuard.sheet}
    </Screen>
  );
}
