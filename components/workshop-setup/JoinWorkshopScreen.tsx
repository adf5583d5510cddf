import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';
import { z } from 'zod/v3';

import { PageIntro } from '@/components/common/PageIntro';
import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { useNotificationPrompt } from '@/components/notifications/useNotificationPrompt';
import { Button, Header, Screen } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { LIMITS } from '@/services/api/limits.generated';
import { useJoinWorkshopMutation } from '@/services/api/workshops';
import { buildTextSchema } from '@/utils/validation';

const invitationSchema = z.object({
  code: buildTextSchema(LIMITS.InvitationInput.code, 'Enter the code from the owner.'),
});

export function JoinWorkshopScreen() {
  const [joinWorkshop] = useJoinWorkshopMutation();
  const promptForNotifications = useNotificationPrompt();
  const form = useForm({ resolver: createResolver(invitationSchema), defaultValues: { code: '' } });
  const { submit, isSubmitting } = useSubmit(form, async (invitationInput) => {
    const workshop = await joinWorkshop({ invitationInput }).unwrap();
    toast.success(`You've joined ${workshop.name}`);
    promptForNotifications('workshop');
  });

  return (
    <Screen
      gap="lg"
      header={<Header />}
      footer={<Button label="Join workshop" isLoading={isSubmitting} onPress={submit} />}
    >
      <PageIntro title="Join your team">
        Ask the workshop's owner for a code. They make one under Staff in their account.
      </PageIntro>
      <FormTextField
        control={form.control}
        name="code"
        label="Invitation code"
        placeholder="XXXX-XXXX-XXXX"
        hint="Capitals, spaces and dashes don't matter."
        isLarge
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}
