import { z } from 'zod/v3';

import { LIMITS } from '@/services/api/limits.generated';
import { formatPrice } from '@/utils/price';
import {
  buildHoursSchema,
  buildMileageSchema,
  buildPriceSchema,
  buildTextSchema,
  requireNumber,
} from '@/utils/validation';

const { ChangeOrderInput, DelayInput, JobStatusInput, RatingInput } = LIMITS;

export function buildCollectionSchema(agreedTotalCents: number) {
  const finalPriceSchema = buildPriceSchema({
    minimum: JobStatusInput.finalPriceCents.minimum,
    maximum: agreedTotalCents,
    message: `The final price cannot be more than the agreed total of ${formatPrice(agreedTotalCents)}.`,
  });
  return z.object({
    finalPriceCents: requireNumber(finalPriceSchema, 'Enter the final price.'),
    workDone: buildTextSchema({ ...JobStatusInput.workDone, minLength: 1 }, 'Say what was done.'),
    mileageKm: buildMileageSchema(JobStatusInput.mileageKm),
  });
}

export const cancellationSchema = z.object({ reason: buildTextSchema(JobStatusInput.reason) });

export const delaySchema = z.object({
  readyAt: z
    .string()
    .nullable()
    .pipe(z.string({ message: 'Choose a day and time.' })),
  reason: buildTextSchema(DelayInput.reason, 'Say why it will take longer.'),
});

export const changeOrderSchema = z.object({
  description: buildTextSchema(ChangeOrderInput.description, 'Describe the extra work.'),
  priceCents: requireNumber(buildPriceSchema(ChangeOrderInput.priceCents), 'Enter a price.'),
  extraHours: buildHoursSchema(ChangeOrderInput.extraHours),
  photoUris: z.array(z.string()),
});

export const ratingSchema = z.object({
  stars: z.number().min(RatingInput.stars.minimum, RatingInput.stars.message),
  comment: buildTextSchema(RatingInput.comment),
});
