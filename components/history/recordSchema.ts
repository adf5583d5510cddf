import { z } from 'zod/v3';

import type { ServiceRecord } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { getToday } from '@/utils/date';
import { formatAmount } from '@/utils/price';
import { formatInteger } from '@/utils/text';
import { buildMileageSchema, buildPriceSchema, buildTextSchema } from '@/utils/validation';

const limits = LIMITS.ServiceRecordInput;

export const recordSchema = z.object({
  workDone: buildTextSchema(limits.workDone, 'Say what was done.'),
  date: z.string().refine((date) => date <= getToday(), 'Choose today or an earlier date.'),
  workshopName: buildTextSchema(limits.workshopName),
  priceCents: buildPriceSchema(limits.priceCents),
  mileageKm: buildMileageSchema(limits.mileageKm),
});

export type ParsedRecord = z.output<typeof recordSchema>;

/** Returns the form's values for `record`, or those of a new entry. */
export function toRecordFormValues(record?: ServiceRecord): z.input<typeof recordSchema> {
  return {
    workDone: record?.workDone ?? '',
    date: record?.date ?? getToday(),
    workshopName: record?.workshopName ?? '',
    priceCents: typeof record?.priceCents === 'number' ? formatAmount(record.priceCents) : '',
    mileageKm: typeof record?.mileageKm === 'number' ? formatInteger(record.mileageKm) : '',
  };
}
