import { useReportSheet } from '@/components/moderation/useReportSheet';
import { useItemDisclosure } from '@/hooks/useItemDisclosure';
import { useUser } from '@/hooks/useUser';
import type { Review } from '@/services/api/generated';

import { ReplySheet } from './ReplySheet';

/** Returns the handlers of a `ReviewCard` and the sheets that they open. Only the staff of `workshopId` may reply. */
export function useReviewActions(workshopId: string) {
  const isOwnWorkshop = useUser()?.workshopId === workshopId;
  const reply = useItemDisclosure<Review>();
  const report = useReportSheet('review');

  return {
    handlers: {
      onReply: isOwnWorkshop ? reply.open : undefined,
      onReport: (review: Review) => report.open(review.id),
    },
    sheets: (
      <>
        {reply.item && <ReplySheet key={reply.item.id} review={reply.item} {...reply.sheetProps} />}
        {report.sheet}
      </>
    ),
  };
}
