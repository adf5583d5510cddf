import { setTimeout } from 'node:timers/promises';

import { test } from '@playwright/test';

import { addDaysToDate, getToday, toInstant } from '@/utils/date';

/**
 * Returns Singapore's date, which the test, the app and the server then share until the test's
 * timeout. When midnight is nearer than that, it first waits for the next day.
 */
export async function getStableToday(): Promise<string> {
  const { timeout: timeoutMs } = test.info();
  const tomorrow = addDaysToDate(getToday(), 1);
  const msUntilMidnight = Date.parse(toInstant(tomorrow, '00:00')) - Date.now();
  if (msUntilMidnight > timeoutMs) return getToday();
  test.setTimeout(timeoutMs + msUntilMidnight);
  await setTimeout(msUntilMidnight);
  return tomorrow;
}
