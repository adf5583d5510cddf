import { toTimeOfDay } from '@/utils/date';

/** Returns the greeting for the time of day in Singapore. */
export function getGreeting(now = new Date()): string {
  const timeOfDay = toTimeOfDay(now);
  if (timeOfDay < '05:00' || timeOfDay >= '18:00') return 'Good evening';
  return timeOfDay < '12:00' ? 'Good morning' : 'Good afternoon';
}
