import { useAppDispatch } from '@/hooks/useStore';
import { type PromptReason, promptRequested } from '@/store/notificationPrompt';

/** Returns a function that asks for notification permission, unless the user has already decided. */
export function useNotificationPrompt(): (reason: PromptReason) => void {
  const dispatch = useAppDispatch();
  return (reason) => void dispatch(promptRequested(reason));
}
