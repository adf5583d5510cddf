import { Screen, TabHeader } from '@/design-system';

export function ChatListScreen() {
  return <Screen header={<TabHeader title="ChatListScreen" />}>{null}</Screen>;
}
