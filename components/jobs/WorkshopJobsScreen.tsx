import { Screen, TabHeader } from '@/design-system';

export function WorkshopJobsScreen() {
  return <Screen header={<TabHeader title="WorkshopJobsScreen" />}>{null}</Screen>;
}
