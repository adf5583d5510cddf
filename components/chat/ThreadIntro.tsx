import { Avatar, Column, spacing, Text } from '@/design-system';
import { useRole } from '@/hooks/useUser';
import type { Role, Thread } from '@/services/api/generated';

function getHint({ kind, jobId }: Thread, role: Role): string {
  if (jobId) return 'Arrange the drop-off, ask for an update or share a photo.';
  if (role === 'motorist') {
    return kind === 'job'
      ? 'Ask what the quote covers, or when they can take your vehicle.'
      : 'Ask about services, prices or opening hours.';
  }
  return kind === 'job'
    ? 'Ask what you need to know. Until you quote or they reply, you can send up to 3 messages.'
    : 'Messages with this motorist appear here.';
}

/** Fills a thread that has no messages. */
export function ThreadIntro({ thread }: { thread: Thread }) {
  const role = useRole();
  return (
    <Column
      fill
      gap="sm"
      align="center"
      justify="center"
      style={{ paddingHorizontal: spacing.xxxl, overflow: 'hidden' }}
    >
      <Avatar name={thread.otherPartyName} size={72} />
      <Text variant="cardTitle" align="center">
        No messages yet
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {getHint(thread, role)}
      </Text>
    </Column>
  );
}
