import { Screen, TabHeader } from '@/design-system';

export function MotoristHomeScreen() {
  return <Screen header={<TabHeader title="MotoristHomeScreen" />}>{null}</Screen>;
}
