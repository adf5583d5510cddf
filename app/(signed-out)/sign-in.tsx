import { useLocalSearchParams } from 'expo-router';

import { parseContactMethod } from '@/components/auth/contact';
import { SignInScreen } from '@/components/auth/SignInScreen';

export default function SignInRoute() {
  const { method } = useLocalSearchParams<{ method?: string }>();
  return <SignInScreen method={parseContactMethod(method)} />;
}
