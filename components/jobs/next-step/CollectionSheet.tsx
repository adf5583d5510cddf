import { useForm } from 'react-hook-form';
import { toast } from 'sonner-native';

import { createResolver } from '@/components/forms/createResolver';
import { FormPriceField, FormTextField } from '@/components/forms/FormFields';
import { Button, playSuccessHaptic, Sheet, type SheetProps } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import type { Job } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { formatAmount, formatPrice } from '@/utils/price';
import { isStoredAsSent } from '@/utils/retry';
import { formatMileage } from '@/utils/vehicle';

import { getPlateOrName } from '../jobText';
import { buildCollectionSchema } from '../schemas';
import { useMoveJob } from '../useMoveJob';

export function CollectionSheet({ job, ...sheetProps }: SheetProps & { job: Job }) {
  const moveJob = useMoveJob();
  const form = useForm({
    resolver: createResolver(buildCollectionSchema(job.agreedTotalCents)),
    defaultValues: {
      finalPriceCents: formatAmount(job.agreedTotalCents),
      workDone: job.defaultWorkDone,
      // The record presents this as the workshop's reading, so the motorist's figure is only a hint.
      mileageKm: '',
    },
  });
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    const savedJob = await moveJob(job.id, { ...values, status: 'collected' });
    if (isStoredAsSent(savedJob, values)) playSuccessHaptic();
    else toast.warning("This job was already marked collected, so these details weren't saved.");
    sheetProps.onClose();
  });
  const postedMileageKm = job.vehicle.mileageKm;

  return (
    <Sheet {...sheetProps} title={`Hand over ${getPlateOrName(job)}`}>
      <FormPriceField
        control={form.control}
        name="finalPriceCents"
        label="Final price, including any GST"
        hint={`Up to the agreed total of ${formatPrice(job.agreedTotalCents)}.`}
        isLarge
      />
      <FormTextField
        control={form.control}
        name="workDone"
        label="Work done"
        hint="This goes into the vehicle's service history."
        multiline
        autoCapitalize="sentences"
        characterLimit={LIMITS.JobStatusInput.workDone.maxLength}
      />
      <FormTextField
        control={form.control}
        name="mileageKm"
        label="Mileage (optional)"
        hint={postedMileageKm ? `The motorist gave ${formatMileage(postedMileageKm)}.` : undefined}
        suffix="km"
        inputMode="numeric"
      />
      <Button label="Mark collected" isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
