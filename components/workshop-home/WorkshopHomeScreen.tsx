import { Screen, TabHeader } from '@/design-system';

export function WorkshopHomeScreen() {
  return <Screen header={<TabHeader title="WorkshopHomeScreen" />}>{null}</Screen>;
}
