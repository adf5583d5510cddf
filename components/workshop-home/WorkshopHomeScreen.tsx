import { QueryContent } from '@/components/common/QueryContent';
import { NoJobsState } from '@/components/jobs/NoJobsState';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ApprovalBanner } from '@/components/workshop-setup/ApprovalBanner';
import { CardsSkeleton, Screen, TabHeader } from '@/design-system';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { flattenPages } from '@/services/api/paging';
import { useGetDashboardQuery } from '@/services/api/repairs';
import { useGetOwnWorkshopQuery } from '@/services/api/workshops';

import { Agenda } from './Agenda';
import { CountTiles, CountTilesSkeleton } from './CountTiles';
import { JobsByStage } from './JobsByStage';
import { useAllActiveJobsQuery } from './useAllActiveJobsQuery';

export function WorkshopHomeScreen() {
  const workshopQuery = useGetOwnWorkshopQuery(undefined, REFETCH_OPTIONS);
  const dashboardQuery = useGetDashboardQuery(undefined, useLiveQueryOptions());
  const jobsQuery = useAllActiveJobsQuery();
  const refresh = () =>
    Promise.all([workshopQuery.refetch(), dashboardQuery.refetch(), jobsQuery.refetch()]);

  const skeleton = (
    <>
      <CountTilesSkeleton />
      <CardsSkeleton count={2} />
    </>
  );

  return (
    <Screen
      header={
        <TabHeader
          overline={workshopQuery.data?.name}
          title="Today"
          action={<NotificationBell />}
        />
      }
      onRefresh={refresh}
    >
      <ApprovalBanner />
      <QueryContent
        query={{ ...dashboardQuery, refetch: refresh }}
        subject="your day"
        skeleton={skeleton}
      >
        {(dashboard) => (
          <>
            <CountTiles dashboard={dashboard} />
            <Agenda title="Drop-offs today" jobs={dashboard.dropOffsToday} />
            <Agenda title="Collections today" jobs={dashboard.collectionsToday} />
            <QueryContent query={jobsQuery} subject="your jobs" skeleton={<CardsSkeleton />}>
              {(data) => {
                const jobs = flattenPages(data);
                return jobs.length > 0 ? (
                  <JobsByStage jobs={jobs} />
                ) : (
                  <NoJobsState filter="active" />
                );
              }}
            </QueryContent>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
