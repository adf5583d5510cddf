import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { Button, Column, Sheet, type SheetProps, Stars, Text } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import type { Review } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { useReplyToReviewMutation } from '@/services/api/workshops';
import { buildTextSchema } from '@/utils/validation';

import { getReviewerName } from './ReviewCard';

const REPLY_LIMITS = LIMITS.ReviewReplyInput.reply;
const replySchema = z.object({ reply: buildTextSchema(REPLY_LIMITS, 'Write your reply.') });

/** The form lives outside the sheet's content, so closing the sheet keeps the draft. */
export function ReplySheet({ review, ...sheetProps }: SheetProps & { review: Review }) {
  const [replyToReview] = useReplyToReviewMutation();
  const form = useForm({ resolver: createResolver(replySchema), defaultValues: { reply: '' } });
  const { submit, isSubmitting } = useSubmit(form, async (reviewReplyInput) => {
    await replyToReview({ id: review.id, reviewReplyInput }).unwrap();
    sheetProps.onClose();
  });

  return (
    <Sheet {...sheetProps} title={`Reply to ${getReviewerName(review)}`}>
      <Column gap="xs">
        <Stars value={review.stars} />
        {review.comment ? (
          <Text color="secondary" numberOfLines={4}>
            {review.comment}
          </Text>
        ) : null}
      </Column>
      <FormTextField
        control={form.control}
        name="reply"
        label="Your reply"
        hint="Everyone can read it. You can reply once, and can't edit it later."
        multiline
        autoCapitalize="sentences"
        characterLimit={REPLY_LIMITS.maxLength}
      />
      <Button label="Post reply" isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
