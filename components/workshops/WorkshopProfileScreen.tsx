import { router } from 'expo-router';

import { getVisibleData, QueryContent } from '@/components/common/QueryContent';
import { ApprovalBanner } from '@/components/workshop-setup/ApprovalBanner';
import { Banner, Header, IconButton, Row, Screen } from '@/design-system';
import { useUser } from '@/hooks/useUser';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetWorkshopQuery, useListReviewsQuery } from '@/services/api/workshops';

import { ContactButtons } from './ContactButtons';
import { FavouriteButton } from './FavouriteButton';
import { LocationSection } from './LocationSection';
import { ProfileHeading } from './ProfileHeading';
import { RecentReviewsSection } from './RecentReviewsSection';
import { ServicesSection } from './ServicesSection';
import { TrackRecordSection } from './TrackRecordSection';
import { WorkshopMenu } from './WorkshopMenu';

const RECENT_REVIEW_COUNT = 3;

export function WorkshopProfileScreen({ workshopId }: { workshopId: string }) {
  const user = useUser();
  const query = useGetWorkshopQuery({ id: workshopId }, REFETCH_OPTIONS);
  const reviewsQuery = useListReviewsQuery(
    { id: workshopId, limit: RECENT_REVIEW_COUNT },
    REFETCH_OPTIONS,
  );
  const isOwn = user?.workshopId === workshopId;
  const visibleWorkshop = getVisibleData(query);
  const canContact = user?.role === 'motorist' && visibleWorkshop?.approved === true;

  const action = isOwn ? (
    <IconButton
      icon="create-outline"
      label="Edit profile"
      onPress={() => router.push('/workshop/edit')}
    />
  ) : (
    canContact && (
      <Row>
        <FavouriteButton workshop={visibleWorkshop} />
        <WorkshopMenu workshop={visibleWorkshop} />
      </Row>
    )
  );

  return (
    <Screen
      header={<Header title={isOwn ? 'Your profile' : undefined} action={action} />}
      footer={canContact && <ContactButtons workshop={visibleWorkshop} />}
      onRefresh={() => Promise.all([query.refetch(), reviewsQuery.refetch()])}
    >
      <QueryContent query={query} subject="this workshop">
        {(workshop) => (
          <>
            <ProfileHeading workshop={workshop} />
            {isOwn && <ApprovalBanner />}
            {!isOwn && !workshop.approved && (
              <Banner
                tone="neutral"
                icon="eye-off-outline"
                title="No longer listed"
                message="This workshop isn't taking new jobs on Pitkaki."
              />
            )}
            <TrackRecordSection trackRecord={workshop.trackRecord} />
            <ServicesSection serviceIds={workshop.services} />
            <LocationSection workshop={workshop} />
            <RecentReviewsSection workshop={workshop} query={reviewsQuery} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
