import { useForm } from 'react-hook-form';

import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { Button, ConfirmSheet } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSubmit } from '@/hooks/useSubmit';
import { useRole } from '@/hooks/useUser';
import type { Job } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';

import { getOtherPartyName, getPlateOrName } from '../jobText';
import { cancellationSchema } from '../schemas';
import { useMoveJob } from '../useMoveJob';

export function CancelJobButton({ job }: { job: Job }) {
  const role = useRole();
  const sheet = useDisclosure();
  const moveJob = useMoveJob();
  const form = useForm({
    resolver: createResolver(cancellationSchema),
    defaultValues: { reason: '' },
  });
  const { submit, isSubmitting } = useSubmit(form, async ({ reason }) => {
    await moveJob(job.id, { status: 'cancelled', reason: reason || null });
    sheet.close();
  });
  return (
    <>
      <Button variant="text" icon="close-circle-outline" label="Cancel job" onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.sheetProps}
        title={`Cancel the job for ${getPlateOrName(job)}?`}
        message={`We'll tell ${getOtherPartyName(job, role)}. You can't undo this.`}
        confirmLabel="Cancel job"
        cancelLabel="Keep the job"
        isDestructive
        isLoading={isSubmitting}
        onConfirm={submit}
      >
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason (optional)"
          multiline
          autoCapitalize="sentences"
          characterLimit={LIMITS.JobStatusInput.reason.maxLength}
        />
      </ConfirmSheet>
    </>
  );
}
