import type { ServiceRecord, Vehicle } from '@/services/api/generated';
import { formatDate } from '@/utils/date';

/** The records of one year. `id` is the year. */
interface YearGroup {
  id: string;
  records: ServiceRecord[];
}

function getYear(date: string): string {
  return date.slice(0, 4);
}

/** Groups `records`, which are ordered by date, keeping their order. */
export function groupByYear(records: ServiceRecord[]): YearGroup[] {
  const years = new Set(records.map(({ date }) => getYear(date)));
  return Array.from(years, (year) => ({
    id: year,
    records: records.filter(({ date }) => getYear(date) === year),
  }));
}

/** Formats "9 Jan" in the current year, and "Aug 2026" in another. */
export function formatLastService(date: string, today: string): string {
  return formatDate(date, getYear(date) === getYear(today) ? 'd MMM' : 'MMM yyyy');
}

/** A warranty includes its last day. */
export function getWarrantyMark(warrantyUntil: string, today: string) {
  const isActive = warrantyUntil >= today;
  return {
    label: `Warranty ${isActive ? 'to' : 'ended'} ${formatDate(warrantyUntil)}`,
    color: isActive ? 'success' : 'secondary',
  } as const;
}

/** Tells the reader of an export who made the entry. */
export function formatSource({ jobId }: ServiceRecord): string {
  return jobId ? 'Recorded by workshop' : 'Added by owner';
}

export interface HistoryExport {
  vehicle: Vehicle;
  /** The whole history, latest first. */
  records: ServiceRecord[];
  includesPrices: boolean;
}
