import { PendingScreen } from '@/components/common/PendingScreen';
import { getVisibleData } from '@/components/common/QueryContent';
import { useGetDriverProfileQuery } from '@/services/api/account';

import { DriverDetailsForm } from './DriverDetailsForm';

export function EditDriverDetailsScreen() {
  const query = useGetDriverProfileQuery();
  const profile = getVisibleData(query);
  if (profile) return <DriverDetailsForm profile={profile} />;
  return <PendingScreen title="Driving licence" query={query} subject="your details" />;
}
