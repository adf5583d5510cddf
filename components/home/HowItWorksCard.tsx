import { Card, Column, IconDisc, Row, Text } from '@/design-system';

const STEPS = [
  {
    icon: 'create-outline',
    title: 'Describe it once',
    detail: 'A few words are enough. Photos help.',
  },
  {
    icon: 'pricetags-outline',
    title: 'Compare real quotes',
    detail: 'By price, rating, distance and time.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Pay the price you agreed',
    detail: 'Extra work needs your approval.',
  },
] as const;

/** Home's content before a first repair. */
export function HowItWorksCard() {
  return (
    <Card gap="lg">
      <Column gap="xs">
        <Text variant="subheading" role="heading">
          Let workshops come to you
        </Text>
        <Text variant="caption" color="secondary">
          Posting is free, and you don't have to accept any quote.
        </Text>
      </Column>
      {STEPS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md">
          <IconDisc name={icon} />
          <Column fill>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
