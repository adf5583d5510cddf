import { router } from 'expo-router';

import { EmptyState } from '@/design-system';
import { useRole } from '@/hooks/useUser';
import type { Role, ThreadKind } from '@/services/api/generated';

const TITLES: Record<ThreadKind, string> = {
  job: 'No job chats yet',
  general: 'No general chats yet',
};

const CONTENT: Record<
  Role,
  Record<ThreadKind, { message: string; label: string; path: string }>
> = {
  motorist: {
    job: {
      message: 'Tap Chat on a quote or a job to talk to the workshop about it.',
      label: 'View my requests',
      path: '/requests',
    },
    general: {
      message: 'Message a workshop from its profile to ask about services or prices.',
      label: 'Find a workshop',
      path: '/workshops',
    },
  },
  workshop: {
    job: {
      message: 'Questions about requests, quotes and jobs appear here.',
      label: 'View open requests',
      path: '/requests',
    },
    general: {
      message: 'Motorists can message you from your profile. Their messages appear here.',
      label: 'Edit your profile',
      path: '/workshop/edit',
    },
  },
};

export function ThreadListEmptyState({ kind }: { kind: ThreadKind }) {
  const role = useRole();
  const { message, label, path } = CONTENT[role][kind];
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={TITLES[kind]}
      message={message}
      action={{ label, onPress: () => router.navigate(path) }}
    />
  );
}
