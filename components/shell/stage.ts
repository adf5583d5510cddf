import type { User } from '@/services/api/generated';

/** Returns how far the account is set up, which decides the routes that it may open. */
export function getStage(user: User | null) {
  if (!user) return 'signedOut';
  if (!user.role) return 'registration';
  if (user.role === 'workshop' && !user.workshopId) return 'workshopSetup';
  return 'signedIn';
}
