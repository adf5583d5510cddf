import { Card, Chip, Column, Text } from '@/design-system';
import { formatPrice } from '@/utils/price';

import type { RankedQuote } from '../quotes/ranking';
import { WorkshopLink } from '../quotes/WorkshopLink';

interface ComparedQuoteCardProps {
  quote: RankedQuote;
  /** How much less this quote costs than the other. It is negative when it costs more. */
  savingCents: number;
  onChange?: () => void;
}

export function ComparedQuoteCard({ quote, savingCents, onChange }: ComparedQuoteCardProps) {
  const isCheaper = savingCents > 0;
  const difference = `${formatPrice(Math.abs(savingCents))} ${isCheaper ? 'less' : 'more'}`;
  return (
    <Card accessibilityLabel={`Quote from ${quote.workshop.name}`} style={{ flex: 1 }}>
      <Column style={{ flexGrow: 1 }}>
        <WorkshopLink workshop={quote.workshop} isCompact />
      </Column>
      <Column>
        <Text
          variant="subheading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {formatPrice(quote.priceCents)}
        </Text>
        <Text
          variant="captionStrong"
          color={isCheaper ? 'success' : 'secondary'}
          maxFontSizeMultiplier={1.4}
        >
          {savingCents === 0 ? 'Same price' : difference}
        </Text>
      </Column>
      {onChange && <Chip label="Change" onPress={onChange} />}
    </Card>
  );
}
