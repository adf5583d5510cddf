import { useLocalSearchParams } from 'expo-router';

import { RequestViewScreen } from '@/components/quoting/RequestViewScreen';
import { RequestDetailScreen } from '@/components/requests/RequestDetailScreen';
import { RoleSwitch } from '@/components/shell/RoleSwitch';

export default function RequestRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleSwitch
      motorist={<RequestDetailScreen id={id} />}
      workshop={<RequestViewScreen id={id} />}
    />
  );
}
