import { toast } from 'sonner-native';

import { useAction } from '@/hooks/useAction';
import { REFETCH_OPTIONS } from '@/services/api/base';
import type { Block } from '@/services/api/generated';
import { useDeleteBlockMutation, useListBlocksQuery } from '@/services/api/moderation';

/** Returns the user's block of the workshop or motorist `partyId`, if there is one. */
export function useBlock(partyId: string | undefined): Block | undefined {
  const { data } = useListBlocksQuery(undefined, REFETCH_OPTIONS);
  return data?.items.find((block) => block.workshopId === partyId || block.motoristId === partyId);
}

export function useUnblock() {
  const [deleteBlock] = useDeleteBlockMutation();
  return useAction(async (block: Block) => {
    await deleteBlock({ id: block.id }).unwrap();
    toast.success(`Unblocked ${block.name}`);
  });
}
