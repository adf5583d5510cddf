import type { IconName } from '@/design-system';

const CATEGORY_ICONS: Record<string, IconName> = {
  servicing: 'construct-outline',
  engine: 'speedometer-outline',
  brakes: 'disc-outline',
  'tyres-and-wheels': 'aperture-outline',
  'battery-and-electrical': 'battery-charging-outline',
  'air-con': 'snow-outline',
  transmission: 'cog-outline',
  'suspension-and-steering': 'pulse-outline',
  'body-and-paint': 'color-fill-outline',
  'accident-repair': 'warning-outline',
  'hybrid-and-ev': 'flash-outline',
  towing: 'car-outline',
  'pick-up-and-return': 'key-outline',
};

/** Returns the icon of a category or service id. */
export function getCategoryIcon(id: string): IconName {
  return CATEGORY_ICONS[id] ?? 'help-circle-outline';
}
