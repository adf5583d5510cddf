import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { playSelectionHaptic } from '../motion/haptics';
import { ScalePressable } from '../motion/ScalePressable';
import { spacing } from '../tokens/metrics';

const STAR_VALUES = [1, 2, 3, 4, 5];

function formatStarCount(starCount: number): string {
  return starCount === 1 ? '1 star' : `${starCount} stars`;
}

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  return (
    <Row accessible role="img" aria-label={formatStarCount(value)} style={{ gap: 2 }}>
      {STAR_VALUES.map((star) => (
        <Icon key={star} name={star <= value ? 'star' : 'star-outline'} size={size} color="star" />
      ))}
    </Row>
  );
}

interface StarInputProps {
  value: number;
  onChange: (value: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps) {
  return (
    <Row role="radiogroup" aria-label="Rating" gap="xs" justify="center">
      {STAR_VALUES.map((star) => (
        <ScalePressable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={formatStarCount(star)}
          onPress={() => {
            playSelectionHaptic();
            onChange(star);
          }}
          style={{ padding: spacing.xs }}
        >
          <Icon name={star <= value ? 'star' : 'star-outline'} size={38} color="star" />
        </ScalePressable>
      ))}
    </Row>
  );
}

interface RatingLabelProps {
  average: number | null;
  count: number;
}

/** "4.9 (128)", or "New" for a workshop with no rating. */
export function RatingLabel({ average, count }: RatingLabelProps) {
  return (
    <Row gap="xs">
      <Icon name={average === null ? 'star-outline' : 'star'} size={14} color="star" />
      <Text variant="caption" color="secondary">
        {average === null ? 'New' : `${average.toFixed(1)} (${count})`}
      </Text>
    </Row>
  );
}
