import { Button, EqualRow } from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { Workshop } from '@/services/api/generated';

export function ContactButtons({ workshop: { id, phone } }: { workshop: Workshop }) {
  const { callNumber } = useExternalApps();
  const openThread = useOpenThread();
  return (
    <EqualRow>
      {phone !== null && (
        <Button
          variant="outline"
          icon="call-outline"
          label="Call"
          onPress={() => callNumber(phone)}
        />
      )}
      <Button
        icon="chatbubble-outline"
        label="Message"
        isLoading={openThread.isRunning}
        onPress={() => openThread.run({ workshopId: id })}
      />
    </EqualRow>
  );
}
