import { Screen, TabHeader } from '@/design-system';

export function SetupScreen() {
  return <Screen header={<TabHeader title="SetupScreen" />}>{null}</Screen>;
}
