import { Screen, TabHeader } from '@/design-system';

export function RequestDetailScreen(_: { id: string }) {
  return <Screen header={<TabHeader title="RequestDetailScreen" />}>{null}</Screen>;
}
