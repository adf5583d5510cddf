import { Screen, TabHeader } from '@/design-system';

export function EditWorkshopScreen() {
  return <Screen header={<TabHeader title="EditWorkshopScreen" />}>{null}</Screen>;
}
