import { useLocalSearchParams } from 'expo-router';

import { ChangeContactScreen } from '@/components/account/ChangeContactScreen';
import { parseContactMethod } from '@/components/auth/contact';

export default function ChangeContactRoute() {
  const { method } = useLocalSearchParams<{ method?: string }>();
  return <ChangeContactScreen method={parseContactMethod(method)} />;
}
