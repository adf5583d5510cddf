import { Screen, TabHeader } from '@/design-system';

export function WorkshopRequestsScreen() {
  return <Screen header={<TabHeader title="WorkshopRequestsScreen" />}>{null}</Screen>;
}
