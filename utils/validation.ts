import { z } from 'zod/v3';

import { parseWholeNumber } from './number';
import type { ParseResult } from './parseResult';
import { parsePrice } from './price';
import { countCodePoints } from './text';

// These schemas read what a user typed. Their limits come from the contract, through `LIMITS`.

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

interface NumberLimits {
  minimum: number;
  maximum: number;
  message: string;
}

type NumberParser = (text: string) => ParseResult<number>;

/** Trimmed text. `requiredMessage` is shown when a required field is blank. */
export function buildTextSchema(limits: TextLimits, requiredMessage = 'This is required.') {
  const { minLength = 0, maxLength } = limits;
  const tooShortMessage =
    minLength > 1 ? `Enter at least ${minLength} characters.` : requiredMessage;
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) >= minLength, tooShortMessage)
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** A number in text; blank gives null. */
function buildParsedSchema(parse: NumberParser, limits: NumberLimits) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const result = parse(text);
    if ('value' in result && result.value >= limits.minimum && result.value <= limits.maximum) {
      return result.value;
    }
    context.addIssue({
      code: 'custom',
      message: 'error' in result ? result.error : limits.message,
    });
    return z.NEVER;
  });
}

/** A price in dollars, giving cents or null. */
export function buildPriceSchema(limits: NumberLimits) {
  return buildParsedSchema(parsePrice, limits);
}

/** A whole number or null. */
export function buildWholeNumberSchema(limits: NumberLimits, unitPattern?: RegExp) {
  return buildParsedSchema((text) => parseWholeNumber(text, unitPattern), limits);
}

/** A mileage such as "85,000 km", or null. */
export function buildMileageSchema(limits: NumberLimits) {
  return buildWholeNumberSchema(limits, /kms?$/i);
}

/** A duration such as "24 h", in hours, or null. */
export function buildHoursSchema(limits: NumberLimits) {
  return buildWholeNumberSchema(limits, /h(?:ours?|rs?)?$/i);
}

/** Refuses a blank number field with `message`. */
export function requireNumber(schema: ReturnType<typeof buildParsedSchema>, message: string) {
  return schema.pipe(z.number({ message }));
}
