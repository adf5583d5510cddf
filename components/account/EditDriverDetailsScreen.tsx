import { getVisibleData, QueryContent } from '@/components/common/QueryContent';
import { Header, Screen } from '@/design-system';
import { useGetDriverProfileQuery } from '@/services/api/account';

import { DriverDetailsForm } from './DriverDetailsForm';

export function EditDriverDetailsScreen() {
  const query = useGetDriverProfileQuery();
  const profile = getVisibleData(query);
  if (profile) return <DriverDetailsForm profile={profile} />;
  return (
    <Screen header={<Header title="Driving licence" />}>
      <QueryContent query={query} subject="your details">
        {() => null}
      </QueryContent>
    </Screen>
  );
}
