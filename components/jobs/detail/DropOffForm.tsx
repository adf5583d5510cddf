import { useController, useForm } from 'react-hook-form';

import { Button, Text } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import { useRole } from '@/hooks/useUser';
import type { Job } from '@/services/api/generated';
import { useSetJobDropOffMutation } from '@/services/api/repairs';

import { DropOffPicker } from '../DropOffPicker';
import { getOtherPartyName } from '../jobText';

export function DropOffForm({ job, onSaved }: { job: Job; onSaved: () => void }) {
  const role = useRole();
  const [setJobDropOff] = useSetJobDropOffMutation();
  const form = useForm({ defaultValues: { dropOffAt: job.dropOffAt } });
  const { field, fieldState } = useController({ control: form.control, name: 'dropOffAt' });
  const { submit, isSubmitting } = useSubmit(form, async (dropOffInput) => {
    await setJobDropOff({ id: job.id, dropOffInput }).unwrap();
    onSaved();
  });
  return (
    <>
      <Text color="secondary">We'll tell {getOtherPartyName(job, role)}.</Text>
      <DropOffPicker
        openingHours={job.workshopOpeningHours}
        earliestDate={job.earliestDropOffDate}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Button label="Save" isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
