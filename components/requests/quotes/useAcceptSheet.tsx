import { useState } from 'react';

import { Sheet } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Quote, RepairRequest } from '@/services/api/generated';

import { AcceptForm } from './AcceptForm';

/** The screen renders `sheet`, and calls `open` with the quote that the user wants to accept. */
export function useAcceptSheet(request: RepairRequest, onAccepted: () => void) {
  const disclosure = useDisclosure();
  // This outlives the open state, so that the content stays while the sheet slides away.
  const [quote, setQuote] = useState<Quote>();

  return {
    open: (chosenQuote: Quote) => {
      setQuote(chosenQuote);
      disclosure.open();
    },
    sheet: (
      <Sheet {...disclosure.sheetProps} title="Accept this quote?">
        {quote && (
          <AcceptForm
            key={quote.id}
            quote={quote}
            request={request}
            onClose={disclosure.close}
            onAccepted={onAccepted}
          />
        )}
      </Sheet>
    ),
  };
}
