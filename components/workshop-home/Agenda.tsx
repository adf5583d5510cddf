import { router } from 'expo-router';

import { getExpectedReadyAt } from '@/components/jobs/jobState';
import { getMotoristName, getPlateOrName } from '@/components/jobs/jobText';
import { ListRow, RowGroup, Section, Text } from '@/design-system';
import { useNow } from '@/hooks/useClock';
import type { Job } from '@/services/api/generated';
import { formatTime, formatTimeOrDay, toDate } from '@/utils/date';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

function AgendaTime({ job }: { job: Job }) {
  const now = useNow();
  const expectedReadyAt = getExpectedReadyAt(job);
  if (job.status === 'ready') {
    return (
      <Text variant="captionStrong" color="success">
        Ready
      </Text>
    );
  }
  if (expectedReadyAt) {
    const isOverdue = new Date(expectedReadyAt) < now;
    return (
      <Text variant="captionStrong" color={isOverdue ? 'error' : 'text'} align="right">
        {`${isOverdue ? 'Was due' : 'Due'}\n${formatTimeOrDay(expectedReadyAt, toDate(now))}`}
      </Text>
    );
  }
  return <Text variant="captionStrong">{job.dropOffAt && formatTime(job.dropOffAt)}</Text>;
}

/** Today's drop-offs or collections. It renders nothing when there are none. */
export function Agenda({ title, jobs }: { title: string; jobs: Job[] }) {
  if (jobs.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            title={getPlateOrName(job)}
            subtitle={joinParts(formatVehicleName(job.vehicle), getMotoristName(job))}
            icon={job.status === 'booked' ? 'log-in-outline' : 'key-outline'}
            trailing={<AgendaTime job={job} />}
            onPress={() => router.push(`/jobs/${job.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
