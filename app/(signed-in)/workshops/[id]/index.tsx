import { useLocalSearchParams } from 'expo-router';

import { WorkshopProfileScreen } from '@/components/workshops/WorkshopProfileScreen';

export default function WorkshopProfileRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WorkshopProfileScreen workshopId={id} />;
}
