import type { Control } from 'react-hook-form';
import { z } from 'zod/v3';

import type { Catalog, OpeningHours, Workshop } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { type Coordinates, isInSingapore } from '@/utils/distance';
import { formatPhone } from '@/utils/text';
import { buildTextSchema } from '@/utils/validation';

const limits = LIMITS.WorkshopInput;

export const workshopSchema = z
  .object({
    name: buildTextSchema(limits.name, "Enter your workshop's name."),
    address: buildTextSchema(limits.address, "Enter your workshop's address."),
    phone: buildTextSchema(limits.phone),
    position: z
      .custom<Coordinates | null>()
      .pipe(
        z.object(
          { lat: z.number(), lng: z.number() },
          { message: 'Tap the map to place your pin.' },
        ),
      )
      .refine(isInSingapore, limits.lat.message),
    services: z.array(z.string()).min(1, limits.services.message),
    areas: z.array(z.string()).min(1, limits.areas.message),
    openingHours: z.custom<OpeningHours[]>(),
  })
  .transform(({ position, ...fields }) => ({ ...fields, ...position }));

type WorkshopFormValues = z.input<typeof workshopSchema>;

export type WorkshopFormControl = Control<
  WorkshopFormValues,
  unknown,
  z.output<typeof workshopSchema>
>;

/** Returns the values of `workshop`, or those of a new one, which serves every area. */
export function getWorkshopFormValues(catalog: Catalog, workshop?: Workshop): WorkshopFormValues {
  return {
    name: workshop?.name ?? '',
    address: workshop?.address ?? '',
    phone: formatPhone(workshop?.phone ?? ''),
    position: workshop ? { lat: workshop.lat, lng: workshop.lng } : null,
    services: workshop?.services ?? [],
    areas: workshop?.areas ?? catalog.areas.map(({ id }) => id),
    openingHours: workshop?.openingHours ?? [],
  };
}
