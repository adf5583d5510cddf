import { useForm, useFormState } from 'react-hook-form';
import { toast } from 'sonner-native';
import { z } from 'zod/v3';

import { NAME_FIELD_PROPS, nameSchema } from '@/components/auth/nameField';
import { PageIntro } from '@/components/common/PageIntro';
import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { Button, goBack, Header, Screen } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { useUser } from '@/hooks/useUser';
import { useUpdateCurrentUserMutation } from '@/services/api/account';

const formSchema = z.object({ displayName: nameSchema });

export function EditNameScreen() {
  const user = useUser();
  const [updateUser] = useUpdateCurrentUserMutation();
  const form = useForm({
    resolver: createResolver(formSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const leaveGuard = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const { submit, isSubmitting } = useSubmit(form, async (userInput) => {
    await updateUser({ userInput }).unwrap();
    toast.success('Name saved.');
    leaveGuard.allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={<Header />}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={submit} />}
    >
      <PageIntro title="Edit your name">
        {user?.role === 'workshop'
          ? "Your colleagues see it. Motorists see your workshop's name."
          : 'Workshops see it when you chat or book. Reviews show only its first word.'}
      </PageIntro>
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={form.control}
        name="displayName"
        autoFocus
        onSubmitEditing={submit}
      />
      {leaveGuard.sheet}
    </Screen>
  );
}
