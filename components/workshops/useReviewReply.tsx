import { useState } from 'react';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useUser } from '@/hooks/useUser';
import type { Review } from '@/services/api/generated';

import { ReplySheet } from './ReplySheet';

/** Returns a `ReviewCard`'s `onReply`, for the staff of `workshopId` only, and the sheet that it opens. */
export function useReviewReply(workshopId: string) {
  const isOwnWorkshop = useUser()?.workshopId === workshopId;
  const [review, setReview] = useState<Review>();
  const { open, sheetProps } = useDisclosure();

  function startReply(nextReview: Review) {
    setReview(nextReview);
    open();
  }

  return {
    onReply: isOwnWorkshop ? startReply : undefined,
    sheet: review && <ReplySheet key={review.id} review={review} {...sheetProps} />,
  };
}
