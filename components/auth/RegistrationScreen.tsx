import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { SetupHeader } from '@/components/account/SetupHeader';
import { PageIntro } from '@/components/common/PageIntro';
import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { Button, Screen } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { useRegisterUserMutation } from '@/services/api/account';

import { NAME_FIELD_PROPS, nameSchema } from './nameField';
import { RoleField } from './RoleField';

const registrationSchema = z.object({
  role: z.enum(['motorist', 'workshop'], { message: 'Choose one.' }),
  displayName: nameSchema,
});

export function RegistrationScreen() {
  const [registerUser] = useRegisterUserMutation();
  const form = useForm({
    resolver: createResolver(registrationSchema),
    defaultValues: { displayName: '' },
  });
  const role = useController({ control: form.control, name: 'role' });
  const { submit, isSubmitting } = useSubmit(form, (registrationInput) =>
    registerUser({ registrationInput }).unwrap(),
  );

  return (
    <Screen
      gap="lg"
      header={<SetupHeader />}
      footer={<Button label="Get started" isLoading={isSubmitting} onPress={submit} />}
    >
      <PageIntro title="Welcome to Pitkaki">Two quick questions and you're in.</PageIntro>
      <RoleField
        value={role.field.value}
        onChange={role.field.onChange}
        error={role.fieldState.error?.message}
      />
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={form.control}
        name="displayName"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
