import { Screen, TabHeader } from '@/design-system';

export function RegistrationScreen() {
  return <Screen header={<TabHeader title="RegistrationScreen" />}>{null}</Screen>;
}
