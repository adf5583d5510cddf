import {
  Avatar,
  Button,
  Card,
  Column,
  createStyles,
  IconButton,
  Row,
  spacing,
  Stars,
  Text,
} from '@/design-system';
import type { Review } from '@/services/api/generated';
import { formatDate, toDate } from '@/utils/date';
import { joinParts } from '@/utils/text';

interface ReviewCardProps {
  review: Review;
  /** Given only to the reviewed workshop's own staff. */
  onReply?: (review: Review) => void;
  onReport: (review: Review) => void;
}

export function getReviewerName(review: Review): string {
  return review.firstName ?? 'A motorist';
}

export function ReviewCard({ review, onReply, onReport }: ReviewCardProps) {
  const styles = useStyles();
  const name = getReviewerName(review);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={review.firstName ?? 'Motorist'} size={40} />
        <Column fill>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="secondary">
            {joinParts(review.vehicleModel, review.categoryName)}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="flag-outline"
          color="secondary"
          label={`Report the review by ${name}`}
          onPress={() => onReport(review)}
        />
      </Row>
      <Row wrap>
        <Stars value={review.stars} size={14} />
        <Text variant="caption" color="secondary">
          {formatDate(toDate(review.createdAt))}
        </Text>
      </Row>
      {review.comment ? <Text>{review.comment}</Text> : null}
      {review.reply ? (
        <Column style={styles.reply}>
          <Text variant="captionStrong">Reply from the workshop</Text>
          <Text variant="caption" color="secondary">
            {review.reply}
          </Text>
        </Column>
      ) : null}
      {onReply && review.repliedAt === null && (
        <Button
          isCompact
          variant="outline"
          label="Reply"
          accessibilityLabel={`Reply to ${name}`}
          onPress={() => onReply(review)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  reply: { paddingLeft: spacing.md, borderLeftWidth: 2, borderColor: colors.strong },
}));
