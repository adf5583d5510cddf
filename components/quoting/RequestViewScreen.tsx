import { Screen, TabHeader } from '@/design-system';

export function RequestViewScreen(_: { id: string }) {
  return <Screen header={<TabHeader title="RequestViewScreen" />}>{null}</Screen>;
}
