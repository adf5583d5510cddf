import type { Tone } from '@/design-system';
import type { Vehicle } from '@/services/api/generated';
import { countDaysUntil } from '@/utils/date';
import { formatCount } from '@/utils/text';

const DUE_DAY_COUNT = 30;

export const EXPIRY_KINDS = [
  { label: 'Road tax', dateField: 'roadTaxExpiry', reminderField: 'remindRoadTax' },
  { label: 'Insurance', dateField: 'insuranceExpiry', reminderField: 'remindInsurance' },
] as const;

export type ExpiryKind = (typeof EXPIRY_KINDS)[number];

/** A date that is past or within 30 days. `dayCount` is negative once it has passed. */
export interface DueExpiry {
  vehicle: Vehicle;
  kind: ExpiryKind;
  date: string;
  dayCount: number;
}

export function getDueExpiry(
  vehicle: Vehicle,
  kind: ExpiryKind,
  today: string,
): DueExpiry | undefined {
  const date = vehicle[kind.dateField];
  if (!date) return undefined;
  const dayCount = countDaysUntil(date, today);
  return dayCount <= DUE_DAY_COUNT ? { vehicle, kind, date, dayCount } : undefined;
}

/** Returns the due dates of `vehicles`, earliest first. */
export function listDueExpiries(vehicles: Vehicle[], today: string): DueExpiry[] {
  return vehicles
    .flatMap((vehicle) => EXPIRY_KINDS.flatMap((kind) => getDueExpiry(vehicle, kind, today) ?? []))
    .sort((first, second) => first.dayCount - second.dayCount);
}

export function getExpiryStatus({ dayCount }: DueExpiry): { label: string; tone: Tone } {
  if (dayCount < 0) return { label: 'Expired', tone: 'error' };
  const label = dayCount === 0 ? 'Expires today' : `${formatCount(dayCount, 'day')} left`;
  return { label, tone: 'warning' };
}

/** Formats "Road tax expires in 7 days". */
export function formatExpiryTitle({ kind, dayCount }: DueExpiry): string {
  if (dayCount < 0) return `${kind.label} has expired`;
  if (dayCount === 0) return `${kind.label} expires today`;
  if (dayCount === 1) return `${kind.label} expires tomorrow`;
  return `${kind.label} expires in ${dayCount} days`;
}
