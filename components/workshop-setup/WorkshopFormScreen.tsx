import { useForm, useFormState } from 'react-hook-form';

import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { Button, FieldError, Header, Screen, Section } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import type { Catalog, Workshop } from '@/services/api/generated';
import { useSaveOwnWorkshopMutation } from '@/services/api/workshops';

import { AreasField } from './AreasField';
import { MapPinField } from './MapPinField';
import { OpeningHoursField } from './OpeningHoursField';
import { ServicesField } from './ServicesField';
import { getWorkshopFormValues, workshopSchema } from './workshopForm';

interface WorkshopFormScreenProps {
  title: string;
  submitLabel: string;
  catalog: Catalog;
  /** Absent for a new workshop. */
  workshop?: Workshop;
  onSaved: () => void;
}

export function WorkshopFormScreen({ catalog, workshop, ...props }: WorkshopFormScreenProps) {
  const [saveOwnWorkshop] = useSaveOwnWorkshopMutation();
  const form = useForm({
    resolver: createResolver(workshopSchema),
    // A colleague's edit, or fresher data than the cache, updates the fields that are untouched here.
    values: getWorkshopFormValues(catalog, workshop),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const leaveGuard = useLeaveGuard(isDirty);
  const { submit, isSubmitting } = useSubmit(form, async (workshopInput) => {
    await saveOwnWorkshop({ workshopInput }).unwrap();
    leaveGuard.allowLeaving();
    props.onSaved();
  });

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <FieldError message="Some details above need fixing." />}
      <Button label={props.submitLabel} isLoading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen header={<Header title={props.title} />} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label="Workshop name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="organization"
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        hint="Motorists can call it from your profile."
        inputMode="tel"
        autoComplete="tel"
      />
      <Section title="Location">
        <FormTextField
          control={control}
          name="address"
          label="Address"
          placeholder="Block, street and unit"
          autoCapitalize="words"
          autoComplete="street-address"
        />
        <MapPinField control={control} />
      </Section>
      <Section title="Services">
        <ServicesField control={control} services={catalog.services} />
        <AreasField control={control} areas={catalog.areas} />
      </Section>
      <Section title="Opening hours">
        <OpeningHoursField control={control} />
      </Section>
      {leaveGuard.sheet}
    </Screen>
  );
}
