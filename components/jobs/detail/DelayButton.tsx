import { max } from 'date-fns/max';
import { useController, useForm } from 'react-hook-form';

import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { Button, Sheet } from '@/design-system';
import { useNow } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSubmit } from '@/hooks/useSubmit';
import type { Job } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { useReportJobDelayMutation } from '@/services/api/repairs';

import { getMotoristName } from '../jobText';
import { delaySchema } from '../schemas';
import { SlotPicker } from '../SlotPicker';
import { listSlotDays } from '../timeSlots';

export function DelayButton({ job }: { job: Job }) {
  const sheet = useDisclosure();
  const [reportJobDelay] = useReportJobDelayMutation();
  // The form lives outside the sheet's content, so that dismissing the sheet keeps what was typed.
  const form = useForm({
    resolver: createResolver(delaySchema),
    defaultValues: { readyAt: job.revisedReadyAt, reason: job.delayReason ?? '' },
  });
  const readyAt = useController({ control: form.control, name: 'readyAt' });
  const { submit, isSubmitting } = useSubmit(form, async (delayInput) => {
    await reportJobDelay({ id: job.id, delayInput }).unwrap();
    sheet.close();
  });
  const now = useNow();
  const after = max([now, job.estimatedReadyAt ?? now]);

  return (
    <>
      <Button
        isCompact
        variant="outline"
        label={job.revisedReadyAt ? 'Change the new time' : 'Running late?'}
        onPress={sheet.open}
      />
      <Sheet {...sheet.sheetProps} title="Running late">
        <SlotPicker
          label="New ready time"
          hint="“Ready on time” on your profile still counts the agreed time."
          days={listSlotDays({ openingHours: job.workshopOpeningHours, after })}
          value={readyAt.field.value}
          onChange={readyAt.field.onChange}
          error={readyAt.fieldState.error?.message}
        />
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          placeholder="The part arrives tomorrow morning."
          hint={`We'll send this to ${getMotoristName(job)}.`}
          multiline
          autoCapitalize="sentences"
          characterLimit={LIMITS.DelayInput.reason.maxLength}
        />
        <Button label="Send new time" isLoading={isSubmitting} onPress={submit} />
      </Sheet>
    </>
  );
}
