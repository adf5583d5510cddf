import { useState } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useUser } from '@/hooks/useUser';
import type { Review } from '@/services/api/generated';

import { ReplySheet } from './ReplySheet';

/** Returns the handlers of a `ReviewCard` and the sheets that they open. Only the staff of `workshopId` may reply. */
export function useReviewActions(workshopId: string) {
  const isOwnWorkshop = useUser()?.workshopId === workshopId;
  const [repliedReview, setRepliedReview] = useState<Review>();
  const [reportedId, setReportedId] = useState('');
  const replySheet = useDisclosure();
  const reportSheet = useDisclosure();

  function startReply(review: Review) {
    setRepliedReview(review);
    replySheet.open();
  }

  function startReport(review: Review) {
    setReportedId(review.id);
    reportSheet.open();
  }

  return {
    handlers: { onReply: isOwnWorkshop ? startReply : undefined, onReport: startReport },
    sheets: (
      <>
        {repliedReview && (
          <ReplySheet key={repliedReview.id} review={repliedReview} {...replySheet.sheetProps} />
        )}
        <ReportSheet subjectType="review" subjectId={reportedId} {...reportSheet.sheetProps} />
      </>
    ),
  };
}
