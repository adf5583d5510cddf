import { useState } from 'react';

import { QueryContent } from '@/components/common/QueryContent';
import { DropOffPicker } from '@/components/jobs/DropOffPicker';
import {
  Button,
  Column,
  Divider,
  Icon,
  type IconName,
  playSuccessHaptic,
  Row,
  Skeleton,
  SkeletonBlock,
  SplitRow,
  Text,
} from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { baseApi } from '@/services/api/base';
import { getErrorResponse, getErrorStatus } from '@/services/api/errors';
import type { Quote, RepairRequest } from '@/services/api/generated';
import { getRequestTags, useAcceptQuoteMutation } from '@/services/api/repairs';
import { useGetWorkshopQuery } from '@/services/api/workshops';
import { formatPrice } from '@/utils/price';
import { formatCount, joinParts } from '@/utils/text';

interface AcceptFormProps {
  quote: Quote;
  request: RepairRequest;
  onClose: () => void;
  onAccepted: () => void;
}

export function AcceptForm({ quote, request, onClose, onAccepted }: AcceptFormProps) {
  const dispatch = useAppDispatch();
  const hasPhone = Boolean(useUser()?.phone);
  const workshopQuery = useGetWorkshopQuery({ id: quote.workshopId });
  const [acceptQuote] = useAcceptQuoteMutation();
  const [dropOffAt, setDropOffAt] = useState<string | null>(null);
  const [dropOffError, setDropOffError] = useState<string>();

  function handleAccepted() {
    playSuccessHaptic();
    onClose();
    onAccepted();
  }

  function handleRefusal(error: unknown) {
    const fieldError = getErrorResponse(error)?.fields?.dropOffAt;
    if (fieldError) return setDropOffError(fieldError);
    // A 409 means that the quote or the request changed, so the cards behind the sheet are stale.
    if (getErrorStatus(error) === 409) {
      dispatch(baseApi.util.invalidateTags([...getRequestTags(request.id)]));
      onClose();
    }
    throw error;
  }

  const accept = useAction(() =>
    acceptQuote({ id: quote.id, dropOffInput: { dropOffAt } })
      .unwrap()
      .then(handleAccepted, handleRefusal),
  );

  return (
    <>
      <SplitRow trailing={<Text variant="heading">{formatPrice(quote.priceCents)}</Text>}>
        <Text variant="cardTitle">{quote.workshop.name}</Text>
        <Text variant="caption" color="secondary">
          {joinParts(formatCount(quote.estHours, 'hour'), quote.workshop.address)}
        </Text>
      </SplitRow>
      <Divider />
      <QueryContent query={workshopQuery} subject="drop-off times" skeleton={<PickerSkeleton />}>
        {({ openingHours }) => (
          <DropOffPicker
            openingHours={openingHours}
            earliestDate={quote.earliestDropOffDate}
            value={dropOffAt}
            error={dropOffError}
            onChange={(nextDropOffAt) => {
              setDropOffAt(nextDropOffAt);
              setDropOffError(undefined);
            }}
          />
        )}
      </QueryContent>
      <Column gap="sm">
        <Term icon="shield-checkmark-outline">
          You pay the workshop no more than this, unless you approve extra work in the app.
        </Term>
        <Term icon="eye-outline">
          {hasPhone
            ? 'The workshop will see your name and plate, and your phone number while the job is active.'
            : 'The workshop will see your name and plate.'}
        </Term>
        {(request.quoteCount ?? 0) > 1 && (
          <Term icon="close-circle-outline">Your other quotes will be declined.</Term>
        )}
      </Column>
      <Button label="Accept and book" isLoading={accept.isRunning} onPress={accept.run} />
    </>
  );
}

function Term({ icon, children }: { icon: IconName; children: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color="secondary" />
      <Text fill variant="caption" color="secondary">
        {children}
      </Text>
    </Row>
  );
}

function PickerSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="30%" />
      <SkeletonBlock width="100%" height={44} />
    </Skeleton>
  );
}
