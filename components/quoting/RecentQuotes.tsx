import { ScrollView } from 'react-native';

import { Card, Field, playSelectionHaptic, spacing, Text, useGutter } from '@/design-system';
import type { Quote } from '@/services/api/generated';
import { useListWorkshopQuotesQuery } from '@/services/api/repairs';
import { formatPrice } from '@/utils/price';
import { joinParts } from '@/utils/text';
import { formatVehicleName } from '@/utils/vehicle';

import { selectTemplates } from './quoteForm';

const RECENT_QUOTE_COUNT = 20;

interface RecentQuotesProps {
  category: string;
  onSelect: (quote: Quote) => void;
}

/** The workshop's own recent quotes in a category, as starting points. */
export function RecentQuotes({ category, onSelect }: RecentQuotesProps) {
  const gutter = useGutter();
  const { data } = useListWorkshopQuotesQuery({ category, limit: RECENT_QUOTE_COUNT });
  const templates = selectTemplates(data?.items ?? []);
  if (templates.length === 0) return null;

  return (
    <Field label="Start from a recent quote">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={{ paddingHorizontal: gutter, gap: spacing.sm }}
      >
        {templates.map((quote) => (
          <Card
            key={quote.id}
            gap="none"
            style={{ width: 200, padding: spacing.md }}
            onPress={() => {
              playSelectionHaptic();
              onSelect(quote);
            }}
          >
            <Text variant="label">
              {joinParts(formatPrice(quote.priceCents), `${quote.estHours}\u00a0h`)}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {joinParts(quote.request && formatVehicleName(quote.request.vehicle), quote.note)}
            </Text>
          </Card>
        ))}
      </ScrollView>
    </Field>
  );
}
