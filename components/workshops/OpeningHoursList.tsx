import { Column, Row, Text } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import type { OpeningHours } from '@/services/api/generated';
import { getWeekday } from '@/utils/date';
import { formatOpeningPeriod, formatWeekdayRange, groupOpeningHours } from '@/utils/openingHours';

/** The week's hours, for the inside of a card. It renders nothing when no hours are stated. */
export function OpeningHoursList({ openingHours }: { openingHours: OpeningHours[] }) {
  const today = getWeekday(useToday());
  if (openingHours.length === 0) return null;
  return (
    <Column gap="xs">
      {groupOpeningHours(openingHours).map(({ weekdays, period }) => {
        const style = weekdays.includes(today)
          ? ({ variant: 'captionStrong', color: 'text' } as const)
          : ({ variant: 'caption', color: 'secondary' } as const);
        return (
          <Row key={weekdays[0]} accessible wrap justify="space-between">
            <Text {...style}>{formatWeekdayRange(weekdays)}</Text>
            <Text {...style}>{formatOpeningPeriod(period)}</Text>
          </Row>
        );
      })}
    </Column>
  );
}
