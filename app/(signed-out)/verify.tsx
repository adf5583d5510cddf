import { Redirect, useLocalSearchParams } from 'expo-router';

import { VerifySignInScreen } from '@/components/auth/VerifySignInScreen';

export default function VerifySignInRoute() {
  const { contact } = useLocalSearchParams<{ contact?: string }>();
  return contact ? <VerifySignInScreen contact={contact} /> : <Redirect href="/welcome" />;
}
