import { Sheet } from '@/design-system';
import { useItemDisclosure } from '@/hooks/useItemDisclosure';
import type { Quote, RepairRequest } from '@/services/api/generated';

import { AcceptForm } from './AcceptForm';

/** The screen renders `sheet`, and calls `open` with the quote that the user wants to accept. */
export function useAcceptSheet(request: RepairRequest, onAccepted: () => void) {
  const { item: quote, open, close, sheetProps } = useItemDisclosure<Quote>();

  return {
    open,
    sheet: (
      <Sheet {...sheetProps} title="Accept this quote?">
        {quote && (
          <AcceptForm
            key={quote.id}
            quote={quote}
            request={request}
            onClose={close}
            onAccepted={onAccepted}
          />
        )}
      </Sheet>
    ),
  };
}
