import { Screen, TabHeader } from '@/design-system';

export function VehiclesScreen() {
  return <Screen header={<TabHeader title="VehiclesScreen" />}>{null}</Screen>;
}
