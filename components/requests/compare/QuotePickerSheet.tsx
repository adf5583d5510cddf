import { ListRow, RowGroup, Sheet, type SheetProps, Text } from '@/design-system';
import { formatPrice } from '@/utils/price';
import { formatCount, joinParts } from '@/utils/text';

import { MARK_LABELS, type RankedQuote } from '../quotes/ranking';

interface QuotePickerSheetProps extends SheetProps {
  quotes: RankedQuote[];
  onPick: (quote: RankedQuote) => void;
}

export function QuotePickerSheet({ quotes, onPick, ...sheetProps }: QuotePickerSheetProps) {
  return (
    <Sheet {...sheetProps} title="Choose a quote">
      <RowGroup>
        {quotes.map((quote) => (
          <ListRow
            key={quote.id}
            title={quote.workshop.name}
            subtitle={joinParts(
              formatCount(quote.estHours, 'hour'),
              quote.mark && MARK_LABELS[quote.mark],
            )}
            trailing={<Text variant="cardTitle">{formatPrice(quote.priceCents)}</Text>}
            onPress={() => onPick(quote)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
