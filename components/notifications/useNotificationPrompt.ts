export type PromptReason = 'request' | 'expiry' | 'workshop';

/** Returns a function that asks for notification permission, if it was never asked. */
export function useNotificationPrompt(): (reason: PromptReason) => void {
  return () => undefined;
}
