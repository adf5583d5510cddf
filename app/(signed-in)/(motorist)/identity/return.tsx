import { useLocalSearchParams } from 'expo-router';

import { IdentityReturnScreen } from '@/components/identity/IdentityReturnScreen';

export default function IdentityReturnRoute() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <IdentityReturnScreen code={code} />;
}
