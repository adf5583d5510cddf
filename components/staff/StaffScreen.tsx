import { getVisibleData, QueryContent } from '@/components/common/QueryContent';
import {
  Avatar,
  CardsSkeleton,
  Header,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
} from '@/design-system';
import { useUser } from '@/hooks/useUser';
import { REFETCH_OPTIONS } from '@/services/api/base';
import type { StaffMember } from '@/services/api/generated';
import { useListStaffQuery } from '@/services/api/workshops';
import { formatDate, toDate } from '@/utils/date';
import { formatCount, joinParts } from '@/utils/text';

import { InviteButton } from './InviteButton';
import { useStaffRemoval } from './useStaffRemoval';

export function StaffScreen() {
  const userId = useUser()?.id;
  const query = useListStaffQuery(undefined, REFETCH_OPTIONS);
  const staff = getVisibleData(query)?.items ?? [];
  const currentMember = staff.find(({ id }) => id === userId);
  const isOwner = currentMember?.isOwner === true;
  const { confirmRemoval, sheet } = useStaffRemoval(staff);

  function renderRemoveButton(member: StaffMember) {
    if (!isOwner || member.isOwner) return null;
    return (
      <IconButton
        icon="person-remove-outline"
        label={`Remove ${member.displayName}`}
        onPress={() => confirmRemoval(member)}
      />
    );
  }

  return (
    <Screen
      header={<Header title="Staff" />}
      footer={isOwner && <InviteButton />}
      onRefresh={query.refetch}
    >
      <Text color="secondary">
        Everyone here shares the workshop's quotes, jobs and chats. Only the owner can invite and
        remove people.
      </Text>
      <QueryContent query={query} subject="your staff" skeleton={<CardsSkeleton count={2} />}>
        {() => (
          <Section title={formatCount(staff.length, 'person', 'people')}>
            <RowGroup>
              {staff.map((member) => (
                <ListRow
                  key={member.id}
                  leading={<Avatar name={member.displayName} size={40} />}
                  title={member.id === userId ? `${member.displayName} (you)` : member.displayName}
                  subtitle={joinParts(
                    member.isOwner && 'Owner',
                    `Since ${formatDate(toDate(member.joinedAt))}`,
                  )}
                  trailing={renderRemoveButton(member)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </QueryContent>
      {currentMember && (
        <RowGroup>
          <ListRow
            isDestructive
            icon="exit-outline"
            title="Leave workshop"
            onPress={() => confirmRemoval(currentMember)}
          />
        </RowGroup>
      )}
      {sheet}
    </Screen>
  );
}
