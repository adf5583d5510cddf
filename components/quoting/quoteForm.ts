import { z } from 'zod/v3';

import type { PartsGrade, Quote, QuoteInput } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { formatAmount, formatPrice } from '@/utils/price';
import {
  buildHoursSchema,
  buildPriceSchema,
  buildTextSchema,
  buildWholeNumberSchema,
  requireNumber,
} from '@/utils/validation';

const DEFAULT_HOURS = 24;
const MAX_TEMPLATE_COUNT = 4;

const limits = LIMITS.QuoteInput;
const amountSchema = buildPriceSchema(LIMITS.PriceBreakdown.partsCents);

/** The fields carry the contract's names, so that the server's errors appear beside them. */
export const quoteSchema = z
  .object({
    priceCents: requireNumber(buildPriceSchema(limits.priceCents), 'Enter your price.'),
    estHours: requireNumber(buildHoursSchema(limits.estHours), 'Enter the number of hours.'),
    note: buildTextSchema(limits.note),
    validUntil: z.string().nullable(),
    partsCents: amountSchema,
    labourCents: amountSchema,
    feesCents: amountSchema,
    partsGrade: z.custom<PartsGrade | null>(),
    warrantyMonths: buildWholeNumberSchema(limits.warrantyMonths, /months?$/i),
    earliestDropOffDate: z.string().nullable(),
  })
  .transform(
    ({ partsCents, labourCents, feesCents, partsGrade, ...fields }, context): QuoteInput => {
      const input = { ...fields, partsGrade: partsGrade ?? undefined };
      if (partsCents === null && labourCents === null && feesCents === null) return input;

      const breakdown = {
        partsCents: partsCents ?? 0,
        labourCents: labourCents ?? 0,
        feesCents: feesCents ?? 0,
      };
      const sumCents = breakdown.partsCents + breakdown.labourCents + breakdown.feesCents;
      if (sumCents !== fields.priceCents) {
        const message = `These add up to ${formatPrice(sumCents)}, but your price is ${formatPrice(fields.priceCents)}.`;
        context.addIssue({ code: 'custom', path: ['feesCents'], message });
      }
      return { ...input, breakdown };
    },
  );

export type QuoteFormValues = z.input<typeof quoteSchema>;

export function buildBlankValues(validUntil: string): QuoteFormValues {
  return {
    priceCents: '',
    estHours: String(DEFAULT_HOURS),
    note: '',
    validUntil,
    partsCents: '',
    labourCents: '',
    feesCents: '',
    partsGrade: null,
    warrantyMonths: '',
    earliestDropOffDate: null,
  };
}

/** Returns what carries over from an earlier quote: everything but its dates. */
export function toTemplateValues({ breakdown, ...quote }: Quote) {
  return {
    priceCents: formatAmount(quote.priceCents),
    estHours: String(quote.estHours),
    note: quote.note,
    partsCents: breakdown ? formatAmount(breakdown.partsCents) : '',
    labourCents: breakdown ? formatAmount(breakdown.labourCents) : '',
    feesCents: breakdown ? formatAmount(breakdown.feesCents) : '',
    partsGrade: quote.partsGrade ?? null,
    warrantyMonths: quote.warrantyMonths?.toString() ?? '',
  };
}

/** Returns the first few of `quotes` that would fill the form differently. */
export function selectTemplates(quotes: Quote[]): Quote[] {
  const keys = quotes.map((quote) => JSON.stringify(toTemplateValues(quote)));
  return quotes
    .filter((_, index) => keys.indexOf(keys[index] ?? '') === index)
    .slice(0, MAX_TEMPLATE_COUNT);
}
