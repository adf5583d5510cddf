/** Formats a whole number with commas, such as "82,140". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

const MAX_SHOWN_COUNT = 99;

/** Formats "7", or "99+" from 100 on. */
export function formatCappedCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** Formats "1 quote" or "3 quotes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts as the server does, so that an emoji is one character. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Formats a Singapore number in E.164 as "9123 4567". */
export function formatPhone(number: string): string {
  return number.replace(/^\+65(\d{4})(\d{4})$/, '$1 $2');
}
