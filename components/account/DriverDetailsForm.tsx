import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod/v3';

import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { Button, goBack, Header, Screen } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { useUpdateDriverProfileMutation } from '@/services/api/account';
import type { DriverProfile } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { buildTextSchema } from '@/utils/validation';

const formSchema = z.object({
  licenceClass: buildTextSchema(LIMITS.DriverProfileInput.licenceClass),
  licenceValidity: buildTextSchema(LIMITS.DriverProfileInput.licenceValidity),
});

export function DriverDetailsForm({ profile }: { profile: DriverProfile }) {
  const [updateProfile] = useUpdateDriverProfileMutation();
  const form = useForm({
    resolver: createResolver(formSchema),
    defaultValues: {
      licenceClass: profile.licenceClass ?? '',
      licenceValidity: profile.licenceValidity ?? '',
    },
  });
  const leaveGuard = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const { submit, isSubmitting } = useSubmit(form, async (driverProfileInput) => {
    await updateProfile({ driverProfileInput }).unwrap();
    leaveGuard.allowLeaving();
    goBack();
  });

  return (
    <Screen
      gap="lg"
      header={<Header title="Driving licence" />}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="licenceClass"
        label="Licence class"
        hint="Such as 3A, or 2B, 3."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('licenceValidity')}
      />
      <FormTextField
        control={form.control}
        name="licenceValidity"
        label="Validity"
        hint="Such as Valid, or Valid until 14 Mar 2031."
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {leaveGuard.sheet}
    </Screen>
  );
}
