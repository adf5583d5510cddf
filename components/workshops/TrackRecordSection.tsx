import { Card, Column, Fact, ListRow, Row, RowGroup, Section, Sheet, Text } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { TrackRecord } from '@/services/api/generated';
import { formatInteger } from '@/utils/text';

import { RatioBar } from './RatioBar';

const MEASURES = [
  {
    field: 'billedAsQuotedCount',
    icon: 'receipt-outline',
    label: 'Billed as first quoted',
    definition:
      "The final price was no more than the first quote. A job with extra work on the bill doesn't count, even though the motorist approved it.",
  },
  {
    field: 'onTimeCount',
    icon: 'time-outline',
    label: 'Ready on time',
    definition:
      "The vehicle was ready within the quoted hours, plus any approved for extra work, from when work started. A later estimate doesn't move this time.",
  },
] as const;

export function TrackRecordSection({ trackRecord }: { trackRecord: TrackRecord | undefined }) {
  const definitionsSheet = useDisclosure();
  return (
    <Section title="Track record">
      <Card gap="md" onPress={definitionsSheet.open}>
        {trackRecord ? (
          MEASURES.map(({ field, label }) => (
            <Column key={field} gap="sm">
              <Row>
                <Text fill variant="label">
                  {label}
                </Text>
                <Text variant="button">
                  {formatInteger(trackRecord[field])} of {formatInteger(trackRecord.jobCount)}
                </Text>
              </Row>
              <RatioBar ratio={trackRecord[field] / trackRecord.jobCount} color="success" />
            </Column>
          ))
        ) : (
          <Text color="secondary">Shown after five finished jobs on Pitkaki.</Text>
        )}
        <Fact icon="information-circle-outline" label="How we count" color="secondary" />
      </Card>
      <Sheet {...definitionsSheet.sheetProps} title="How we count">
        <Text color="secondary">
          We count every job that was booked and collected on Pitkaki, once a workshop has five.
        </Text>
        <RowGroup>
          {MEASURES.map(({ field, icon, label, definition }) => (
            <ListRow key={field} icon={icon} title={label} subtitle={definition} />
          ))}
        </RowGroup>
      </Sheet>
    </Section>
  );
}
