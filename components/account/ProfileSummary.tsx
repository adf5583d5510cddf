import { Avatar, Column, Row, spacing, Text } from '@/design-system';
import type { User } from '@/services/api/generated';
import { useGetOwnWorkshopQuery } from '@/services/api/workshops';
import { formatDate, toDate } from '@/utils/date';
import { joinParts } from '@/utils/text';

export function ProfileSummary({ user }: { user: User }) {
  const { data: workshop } = useGetOwnWorkshopQuery(undefined, { skip: !user.workshopId });
  const description =
    user.role === 'workshop'
      ? joinParts(user.isWorkshopOwner ? 'Owner' : 'Staff', workshop?.name)
      : `Motorist since ${formatDate(toDate(user.createdAt), 'MMM yyyy')}`;
  return (
    <Row gap="lg" style={{ paddingVertical: spacing.sm }}>
      <Avatar name={user.displayName} size={64} />
      <Column fill>
        <Text variant="subheading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </Column>
    </Row>
  );
}
