import { useUnblock } from '@/components/moderation/useBlock';
import { Button, Text } from '@/design-system';
import type { Block } from '@/services/api/generated';

/** Replaces the composer while the user's side has blocked the other. */
export function BlockedNotice({ block }: { block: Block }) {
  const unblock = useUnblock();
  return (
    <>
      <Text variant="caption" color="secondary" align="center">
        You blocked {block.name}. Neither of you can send messages.
      </Text>
      <Button
        isCompact
        variant="outline"
        label="Unblock"
        isLoading={unblock.isRunning}
        onPress={() => unblock.run(block)}
      />
    </>
  );
}
