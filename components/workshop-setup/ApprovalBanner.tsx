import { Banner } from '@/design-system';
import { useLiveQueryOptions } from '@/hooks/useConnection';
import { useGetOwnWorkshopQuery } from '@/services/api/workshops';

/** Shows only while the user's workshop is unapproved. */
export function ApprovalBanner() {
  const { data: workshop } = useGetOwnWorkshopQuery(undefined, useLiveQueryOptions());
  if (!workshop || workshop.approved) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass-outline"
      title="Waiting for approval"
      message="You can look at requests now. We'll tell you when you can quote."
    />
  );
}
