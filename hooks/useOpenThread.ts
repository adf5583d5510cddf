import { router } from 'expo-router';

import { api, type ThreadInput } from '@/services/api/generated';

import { useAction } from './useAction';

/** Returns an action that opens the chat thread that its argument names. */
export function useOpenThread() {
  const [openThread] = api.useOpenThreadMutation();
  return useAction(async (threadInput: ThreadInput) => {
    const thread = await openThread({ threadInput }).unwrap();
    router.push(`/chats/${thread.id}`);
  });
}
