import type { ParseResult } from './parseResult';
import { formatInteger } from './text';

const CURRENCY_PATTERN = /^(?:s?\$|sgd)|sgd$/gi;
// Dollars are plain or grouped in threes. One or two digits after a comma are cents, as in "88,50".
const PRICE_PATTERNS = [/^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, /^(\d+),(\d{1,2})$/];

/** Parses a typed price into cents, without floating-point arithmetic. */
export function parsePrice(text: string): ParseResult<number> {
  const compactText = text
    .normalize('NFKC')
    .trim()
    .replace(CURRENCY_PATTERN, '')
    .trim()
    .replace(/\s(?=\d{3}\b)/g, ',');
  const match = PRICE_PATTERNS.map((pattern) => pattern.exec(compactText)).find(Boolean);
  if (match && /\d/.test(compactText)) {
    const [, dollars = '', cents = ''] = match;
    return { value: Number(dollars.replaceAll(',', '') + cents.padEnd(2, '0')) };
  }
  if (/^[\d,]*\.\d{3,}$/.test(compactText)) {
    return { error: 'Use at most two digits after the decimal point.' };
  }
  if (/^[\d.]*,[\d,.]*$/.test(compactText)) {
    return { error: 'Check the commas. Write it like 1,250.50.' };
  }
  return { error: 'Enter an amount such as 250 or 88.50.' };
}

/** Formats cents for a text field, such as "1,250.50" or "250". */
export function formatAmount(cents: number): string {
  const dollars = formatInteger(Math.floor(cents / 100));
  const remainder = cents % 100;
  return remainder === 0 ? dollars : `${dollars}.${String(remainder).padStart(2, '0')}`;
}

/** Formats cents as "S$250" or "S$88.50". */
export function formatPrice(cents: number): string {
  return `S$${formatAmount(cents)}`;
}
