/**
 * Returns whether the row `stored` has every value of `sent`. The server answers a repeated write
 * with the row of the first attempt, which lacks any edit made since. Null and undefined are equal.
 */
export function isStoredAsSent(stored: unknown, sent: unknown): boolean {
  if (!isObject(stored) || !isObject(sent)) return (stored ?? null) === (sent ?? null);
  if (Array.isArray(sent) && stored.length !== sent.length) return false;
  return Object.entries(sent).every(([key, value]) => isStoredAsSent(stored[key], value));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
