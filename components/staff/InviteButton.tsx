import { Button } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useCreateInvitationMutation } from '@/services/api/workshops';

import { InvitationSheet } from './InvitationSheet';

export function InviteButton() {
  const [createInvitation, { data: invitation }] = useCreateInvitationMutation();
  const sheet = useDisclosure();
  const invite = useAction(async () => {
    await createInvitation().unwrap();
    sheet.open();
  });
  return (
    <>
      <Button
        icon="person-add-outline"
        label="Invite a colleague"
        isLoading={invite.isRunning}
        onPress={invite.run}
      />
      {invitation && <InvitationSheet invitation={invitation} {...sheet.sheetProps} />}
    </>
  );
}
