import { router } from 'expo-router';

import { JobCard } from '@/components/jobs/JobCard';
import { RequestCard } from '@/components/requests/RequestCard';
import { Button, FadeInView, useInitialIds } from '@/design-system';

import { HowItWorksCard } from './HowItWorksCard';
import { QuickPostCard } from './QuickPostCard';
import type { Activity } from './useActivityQuery';

const MAX_CARD_COUNT = 2;

export function ActivityCards({ items, lastJob }: Activity) {
  const initialIds = useInitialIds(items);
  if (items.length === 0) return lastJob ? <QuickPostCard /> : <HowItWorksCard />;
  const hiddenCount = items
    .slice(MAX_CARD_COUNT)
    .filter(({ reason }) => reason !== 'unrated').length;
  return (
    <>
      {items.slice(0, MAX_CARD_COUNT).map((item) => (
        <FadeInView key={item.id} isNew={!initialIds.has(item.id)}>
          {'job' in item ? <JobCard job={item.job} /> : <RequestCard request={item.request} />}
        </FadeInView>
      ))}
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="text"
          label={`See ${hiddenCount} more in Requests`}
          onPress={() => router.navigate('/requests')}
        />
      )}
    </>
  );
}
