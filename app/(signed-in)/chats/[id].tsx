import { useLocalSearchParams } from 'expo-router';

import { ThreadScreen } from '@/components/chat/ThreadScreen';

export default function ThreadRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} threadId={id} />;
}
