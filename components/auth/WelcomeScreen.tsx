import { Screen, TabHeader } from '@/design-system';

export function WelcomeScreen() {
  return <Screen header={<TabHeader title="WelcomeScreen" />}>{null}</Screen>;
}
