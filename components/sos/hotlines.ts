import type { IconName } from '@/design-system';
import type { HotlineGroup } from '@/services/api/generated';

export const POLICE_NUMBER = '999';
export const AMBULANCE_NUMBER = '995';

export const HOTLINE_GROUPS: HotlineGroup[] = [
  'emergency',
  'insurance',
  'towing',
  'tyres',
  'valet',
];

export const GROUP_DETAILS: Record<HotlineGroup, { title: string; icon: IconName }> = {
  emergency: { title: 'Emergency', icon: 'medkit-outline' },
  insurance: { title: 'Insurance', icon: 'shield-outline' },
  towing: { title: 'Towing', icon: 'car-outline' },
  tyres: { title: 'Tyres', icon: 'disc-outline' },
  valet: { title: 'Valet', icon: 'key-outline' },
};

/** Adds +65 to an eight-digit number, so that it connects from abroad. Short and 1800 numbers take none. */
export function toDialledNumber(number: string): string {
  return /^[3689]\d{7}$/.test(number.replaceAll(' ', '')) ? `+65 ${number}` : number;
}
