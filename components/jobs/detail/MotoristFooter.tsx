import { router } from 'expo-router';

import { Button, EqualRow } from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { Job } from '@/services/api/generated';

import { isAwaitingRating } from '../jobState';
import { ConfirmCollectionButton } from './ConfirmCollectionButton';

/** What the motorist most likely wants next at the job's status. */
export function MotoristFooter({ job }: { job: Job }) {
  const { openDirections } = useExternalApps();
  const openThread = useOpenThread();

  if (job.status === 'ready') return <ConfirmCollectionButton job={job} />;
  if (job.status === 'cancelled') {
    return <Button label="Post again" onPress={() => router.push(`/post?from=${job.requestId}`)} />;
  }
  if (isAwaitingRating(job)) {
    return (
      <Button icon="star-outline" label="Rate job" onPress={() => router.push(`/rate/${job.id}`)} />
    );
  }
  return (
    <EqualRow>
      <Button
        variant="outline"
        icon="navigate-outline"
        label="Directions"
        onPress={() => openDirections(job.workshop)}
      />
      <Button
        variant="solid"
        icon="chatbubble-outline"
        label="Chat"
        isLoading={openThread.isRunning}
        onPress={() => openThread.run({ workshopId: job.workshopId, requestId: job.requestId })}
      />
    </EqualRow>
  );
}
