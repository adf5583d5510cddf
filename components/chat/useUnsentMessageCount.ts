import { useAppSelector } from '@/hooks/useStore';

/** Counts the pending and failed messages, which signing out would discard. */
export function useUnsentMessageCount(): number {
  return useAppSelector((state) => state.messageQueue.messages.length);
}
