import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignOutMutation } from '@/services/api/account';
import { endSession } from '@/store/runtime';

/** Returns an action that signs this phone out, also when the server is unreachable. */
export function useSignOut() {
  const runtime = useRuntime();
  const [signOut] = useSignOutMutation();
  return useAction(async () => {
    await signOut();
    await endSession(runtime);
  });
}
