import { router } from 'expo-router';

import {
  Column,
  Header,
  IconButton,
  ListRow,
  RowGroup,
  ScalePressable,
  Sheet,
  sizes,
  Text,
} from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useUser } from '@/hooks/useUser';
import type { Thread } from '@/services/api/generated';

import { formatSubject, listThreadLinks, type ThreadLink } from './threadLabels';

export function ThreadHeader({ thread }: { thread: Thread }) {
  const links = listThreadLinks(thread, useUser()?.role);
  const menu = useDisclosure();
  const [firstLink] = links;

  function openLink({ path }: ThreadLink) {
    menu.close();
    router.push(path);
  }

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
  if (!firstLink) return <Header>{title}</Header>;

  return (
    <>
      <Header action={<IconButton icon="ellipsis-horizontal" label="More" onPress={menu.open} />}>
        <ScalePressable accessibilityHint={firstLink.title} onPress={() => openLink(firstLink)}>
          {title}
        </ScalePressable>
      </Header>
      <Sheet {...menu.sheetProps} title={thread.otherPartyName}>
        <RowGroup>
          {links.map((link) => (
            <ListRow
              key={link.path}
              icon={link.icon}
              title={link.title}
              onPress={() => openLink(link)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
