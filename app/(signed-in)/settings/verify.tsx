import { Redirect, useLocalSearchParams } from 'expo-router';

import { VerifyContactScreen } from '@/components/account/VerifyContactScreen';

export default function VerifyContactRoute() {
  const { contact } = useLocalSearchParams<{ contact?: string }>();
  return contact ? <VerifyContactScreen contact={contact} /> : <Redirect href="/account" />;
}
