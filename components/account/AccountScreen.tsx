import { Screen, TabHeader } from '@/design-system';

export function AccountScreen() {
  return <Screen header={<TabHeader title="AccountScreen" />}>{null}</Screen>;
}
