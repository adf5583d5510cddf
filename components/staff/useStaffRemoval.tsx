import { ConfirmSheet } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useItemDisclosure } from '@/hooks/useItemDisclosure';
import { useUser } from '@/hooks/useUser';
import type { StaffMember } from '@/services/api/generated';
import { useRemoveStaffMemberMutation } from '@/services/api/workshops';

import { describeDeparture } from './departure';

/** Confirms, then removes a colleague or the user themselves. The screen renders `sheet`. */
export function useStaffRemoval(staff: StaffMember[]) {
  const userId = useUser()?.id;
  const [removeStaffMember] = useRemoveStaffMemberMutation();
  const { item: member, open, close, sheetProps } = useItemDisclosure<StaffMember>();
  const removal = useAction(async (id: string) => {
    await removeStaffMember({ id }).unwrap();
    close();
  });

  function getWording(removedMember: StaffMember) {
    return removedMember.id === userId
      ? {
          title: 'Leave this workshop?',
          message: describeDeparture(removedMember, staff),
          confirmLabel: 'Leave',
        }
      : {
          title: `Remove ${removedMember.displayName}?`,
          message:
            "They lose the workshop's quotes, jobs and chats at once. Their past work stays with you.",
          confirmLabel: 'Remove',
        };
  }

  const sheet = member && (
    <ConfirmSheet
      {...sheetProps}
      {...getWording(member)}
      isDestructive
      isLoading={removal.isRunning}
      onConfirm={() => removal.run(member.id)}
    />
  );
  return { confirmRemoval: open, sheet };
}
