import { Column, Row, Text } from '@/design-system';
import type { OpeningHours } from '@/services/api/generated';
import { getToday, getWeekday } from '@/utils/date';
import { formatOpeningPeriod, formatWeekdayRange, groupOpeningHours } from '@/utils/openingHours';

/** The week's hours, for the inside of a card. It renders nothing when no hours are stated. */
export function OpeningHoursList({ openingHours }: { openingHours: OpeningHours[] }) {
  if (openingHours.length === 0) return null;
  const today = getWeekday(getToday());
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
