import { StyleSheet } from 'react-native';

import { Card, Column, Row, Stars, Text } from '@/design-system';
import type { Workshop } from '@/services/api/generated';
import { formatCount, formatInteger } from '@/utils/text';

import { RatioBar } from './RatioBar';

const STARS_DESCENDING = [5, 4, 3, 2, 1];

/** The average and the star distribution. It renders nothing for an unrated workshop. */
export function RatingSummary({ workshop }: { workshop: Workshop }) {
  const { ratingAvg, ratingCount, starCounts = [] } = workshop;
  if (ratingAvg === null) return null;
  return (
    <Card>
      <Row gap="xl">
        <Column gap="xs" align="center">
          <Text variant="title">{ratingAvg.toFixed(1)}</Text>
          <Stars value={Math.round(ratingAvg)} size={14} />
          <Text variant="caption" color="secondary">
            {formatCount(ratingCount, 'review')}
          </Text>
        </Column>
        <Column fill role="list">
          {STARS_DESCENDING.map((stars) => {
            const count = starCounts[stars - 1] ?? 0;
            return (
              <Row
                key={stars}
                accessible
                role="listitem"
                aria-label={`${formatCount(stars, 'star')}: ${formatCount(count, 'review')}`}
              >
                <Text variant="captionStrong" align="center" style={styles.stars}>
                  {stars}
                </Text>
                <Column fill>
                  <RatioBar ratio={count / ratingCount} color="star" />
                </Column>
                <Text variant="caption" color="secondary" align="right" style={styles.count}>
                  {formatInteger(count)}
                </Text>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ stars: { minWidth: 10 }, count: { minWidth: 24 } });
