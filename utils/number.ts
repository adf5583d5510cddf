import type { ParseResult } from './parseResult';

/** Parses a typed whole number such as "85,000", with an optional trailing unit that matches `unitPattern`. */
export function parseWholeNumber(text: string, unitPattern?: RegExp): ParseResult<number> {
  const normalizedText = text.normalize('NFKC').trim();
  const digits = (unitPattern ? normalizedText.replace(unitPattern, '') : normalizedText).trim();
  if (/^(?:\d+|\d{1,3}(?:[,\s]\d{3})+)$/.test(digits)) {
    return { value: Number(digits.replace(/\D/g, '')) };
  }
  if (/^[\d,]*[.,]\d*$/.test(digits)) return { error: 'Enter a whole number, with no decimals.' };
  return { error: 'Enter a number, using digits only.' };
}
