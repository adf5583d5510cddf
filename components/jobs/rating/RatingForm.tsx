import { useController, useForm, useWatch } from 'react-hook-form';
import { toast } from 'sonner-native';

import { RepairHeading } from '@/components/common/RepairHeading';
import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import {
  Avatar,
  Button,
  Card,
  Column,
  FieldError,
  goBack,
  Header,
  playSuccessHaptic,
  Screen,
  StarInput,
  Text,
} from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import type { Job } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { useRateJobMutation } from '@/services/api/repairs';
import { formatPrice } from '@/utils/price';
import { joinParts } from '@/utils/text';

import { getTotalCents } from '../jobState';
import { formatNextTime } from '../jobText';
import { ratingSchema } from '../schemas';

/** Indexed by the number of stars. */
const STAR_CAPTIONS = ['Tap a star', 'Poor', 'Not great', 'Okay', 'Good', 'Excellent'];

export function RatingForm({ job }: { job: Job }) {
  const [rateJob] = useRateJobMutation();
  const form = useForm({
    resolver: createResolver(ratingSchema),
    defaultValues: { stars: 0, comment: '' },
  });
  const { control } = form;
  const stars = useController({ control, name: 'stars' });
  const leaveGuard = useLeaveGuard(useWatch({ control, name: 'comment' }) !== '');

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    const ratingInput = { stars: values.stars, comment: values.comment || null };
    await rateJob({ id: job.id, ratingInput }).unwrap();
    playSuccessHaptic();
    toast.success('Thanks for your rating.');
    leaveGuard.allowLeaving();
    goBack();
  });

  return (
    <Screen
      gap="lg"
      header={<Header title="Rate job" />}
      footer={<Button label="Send rating" isLoading={isSubmitting} onPress={submit} />}
    >
      <RepairHeading repair={job} title="How did it go?" />
      <Card gap="md">
        <Column gap="xs" align="center">
          <Avatar name={job.workshop.name} size={56} />
          <Text variant="cardTitle" align="center">
            {job.workshop.name}
          </Text>
          <Text variant="caption" color="secondary" align="center">
            {joinParts(formatNextTime(job), formatPrice(getTotalCents(job)))}
          </Text>
        </Column>
        <StarInput value={stars.field.value} onChange={stars.field.onChange} />
        <Text variant="label" color="secondary" align="center">
          {STAR_CAPTIONS[stars.field.value]}
        </Text>
        <FieldError message={stars.fieldState.error?.message} />
      </Card>
      <FormTextField
        control={control}
        name="comment"
        label="Comment (optional)"
        placeholder="Was the work good, on time and fairly priced?"
        hint="Your rating and comment are public, with your first name and vehicle model. Your plate is never shown."
        multiline
        autoCapitalize="sentences"
        characterLimit={LIMITS.RatingInput.comment.maxLength}
      />
      {leaveGuard.sheet}
    </Screen>
  );
}
