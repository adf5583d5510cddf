import { Screen, TabHeader } from '@/design-system';

export function FavouritesScreen() {
  return <Screen header={<TabHeader title="FavouritesScreen" />}>{null}</Screen>;
}
