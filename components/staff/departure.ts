import type { StaffMember } from '@/services/api/generated';

/** Says what follows when `member` leaves. `staff` is in the server's order, which is the order of succession. */
export function describeDeparture(member: StaffMember, staff: StaffMember[]): string {
  const successor = staff.find(({ id }) => id !== member.id);
  if (!successor) {
    return "You're the only one here, so the workshop will be unlisted for good. Its pending quotes are withdrawn, and jobs that aren't ready are cancelled.";
  }
  const lossOfAccess = "You'll lose its quotes, jobs and chats, and need a new code to come back.";
  return member.isOwner
    ? `${successor.displayName} becomes the owner. ${lossOfAccess}`
    : lossOfAccess;
}
