import { router } from 'expo-router';

import { Column, Header, ScalePressable, sizes, Text } from '@/design-system';
import { useRole } from '@/hooks/useUser';
import type { Block, Thread } from '@/services/api/generated';

import { formatSubject, listThreadLinks } from './threadLabels';
import { ThreadMenu } from './ThreadMenu';

export function ThreadHeader({ thread, block }: { thread: Thread; block: Block | undefined }) {
  const [link] = listThreadLinks(thread, useRole());
  const title = (
    <Column justify="center" style={{ minHeight: sizes.touchTarget }}>
      <Text variant="cardTitle" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {thread.otherPartyName}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {formatSubject(thread) || 'General chat'}
      </Text>
    </Column>
  );

  return (
    <Header action={<ThreadMenu thread={thread} block={block} />}>
      {link ? (
        <ScalePressable accessibilityHint={link.title} onPress={() => router.push(link.path)}>
          {title}
        </ScalePressable>
      ) : (
        title
      )}
    </Header>
  );
}
