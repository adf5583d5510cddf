import { Screen, TabHeader } from '@/design-system';

export function MyRequestsScreen() {
  return <Screen header={<TabHeader title="MyRequestsScreen" />}>{null}</Screen>;
}
