import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { toast } from 'sonner-native';

import { RepairHeading } from '@/components/common/RepairHeading';
import { createResolver } from '@/components/forms/createResolver';
import { FormPriceField, FormTextField } from '@/components/forms/FormFields';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button, goBack, Header, Screen, Text } from '@/design-system';
import { useClientId } from '@/hooks/useClientId';
import { useSubmit } from '@/hooks/useSubmit';
import { useUploadPhotos } from '@/hooks/useUploadPhotos';
import type { Job } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { useCreateChangeOrderMutation } from '@/services/api/repairs';
import { formatPrice } from '@/utils/price';
import { isStoredAsSent } from '@/utils/retry';

import { getMotoristName } from '../jobText';
import { changeOrderSchema } from '../schemas';

function formatTotalHint(agreedTotalCents: number, priceText: string): string {
  const priceCents = changeOrderSchema.shape.priceCents.safeParse(priceText).data;
  const currentTotal = formatPrice(agreedTotalCents);
  return priceCents
    ? `If approved, the total goes from ${currentTotal} to ${formatPrice(agreedTotalCents + priceCents)}.`
    : `On top of the agreed total of ${currentTotal}.`;
}

export function ExtraWorkForm({ job }: { job: Job }) {
  const id = useClientId();
  const uploadPhotos = useUploadPhotos();
  const [createChangeOrder] = useCreateChangeOrderMutation();
  const form = useForm({
    resolver: createResolver(changeOrderSchema),
    defaultValues: { description: '', priceCents: '', extraHours: '', photoUris: [] },
  });
  const { control } = form;
  const photos = useController({ control, name: 'photoUris' }).field;
  const priceText = useWatch({ control, name: 'priceCents' });
  const leaveGuard = useLeaveGuard(useFormState({ control }).isDirty);

  const { submit, isSubmitting } = useSubmit(form, async ({ photoUris, extraHours, ...values }) => {
    const [photoUrl] = await uploadPhotos(photoUris);
    const changeOrderInput = { ...values, id, extraHours: extraHours ?? 0, photoUrl };
    const changeOrder = await createChangeOrder({ id: job.id, changeOrderInput }).unwrap();
    if (!isStoredAsSent(changeOrder, changeOrderInput)) {
      toast.warning(`Your ${formatPrice(changeOrder.priceCents)} of extra work was already sent`, {
        description: 'To make your changes, withdraw it and propose it again.',
      });
    }
    leaveGuard.allowLeaving();
    goBack();
  });

  return (
    <Screen
      gap="lg"
      header={<Header title="Extra work" />}
      footer={<Button label="Send for approval" isLoading={isSubmitting} onPress={submit} />}
    >
      <RepairHeading repair={job} title="What did you find?" />
      <Text color="secondary">
        You can charge for it only after {getMotoristName(job)} approves it in the app.
      </Text>
      <FormTextField
        control={control}
        name="description"
        label="The work, and why it's needed"
        placeholder="Replace brake fluid. Moisture is above 3%."
        multiline
        autoCapitalize="sentences"
        characterLimit={LIMITS.ChangeOrderInput.description.maxLength}
      />
      <FormPriceField
        control={control}
        name="priceCents"
        label="Extra price, including any GST"
        hint={formatTotalHint(job.agreedTotalCents, priceText)}
        isLarge
      />
      <FormTextField
        control={control}
        name="extraHours"
        label="Extra time (optional)"
        placeholder="0"
        suffix="hours"
        inputMode="numeric"
      />
      <PhotoField
        label="Photo (optional)"
        maxCount={1}
        value={photos.value}
        onChange={photos.onChange}
      />
      {leaveGuard.sheet}
    </Screen>
  );
}
