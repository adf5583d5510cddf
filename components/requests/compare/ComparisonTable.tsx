import { Column, Icon, Row, RowGroup, spacing, Text } from '@/design-system';

import { buildComparisonRows, type QuotePair } from './comparison';

export function ComparisonTable({ pair }: { pair: QuotePair }) {
  return (
    <RowGroup>
      {buildComparisonRows(pair).map(({ label, cells }) => {
        const descriptions = cells.map(
          ({ text, isBetter }, index) =>
            `${pair[index]?.workshop.name}: ${text ?? 'Not stated'}${isBetter ? ' (better)' : ''}`,
        );
        return (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={[label, ...descriptions].join('. ')}
            style={{ paddingVertical: spacing.sm }}
          >
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Row align="flex-start" style={{ gap: spacing.md + 2 * spacing.lg }}>
              {cells.map(({ text, isBetter }, index) => (
                <Row key={index} fill gap="xs">
                  <Text
                    variant={text === null || label === 'Note' ? 'caption' : 'label'}
                    color={isBetter ? 'success' : text === null ? 'secondary' : 'text'}
                    style={{ flexShrink: 1 }}
                  >
                    {text ?? 'Not stated'}
                  </Text>
                  {isBetter && <Icon name="checkmark-circle" size={16} color="success" />}
                </Row>
              ))}
            </Row>
          </Column>
        );
      })}
    </RowGroup>
  );
}
