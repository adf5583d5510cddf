import { router } from 'expo-router';

import { MenuButton } from '@/components/common/MenuButton';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { useUnblock } from '@/components/moderation/useBlock';
import { useReportSheet } from '@/components/moderation/useReportSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { useRole } from '@/hooks/useUser';
import type { Block, Thread } from '@/services/api/generated';
import { selectLastIncomingMessage } from '@/store/conversations';

import { getOtherPartyId, listThreadLinks } from './threadLabels';

export function ThreadMenu({ thread, block }: { thread: Thread; block: Block | undefined }) {
  const role = useRole();
  const lastIncomingId = useAppSelector(
    (state) => selectLastIncomingMessage(state, thread.id, role)?.id,
  );
  const unblock = useUnblock();

  const report = useReportSheet('message');
  const blockSheet = useDisclosure();

  // A workshop that has only opened the thread does not know the motorist yet.
  const canBlock = role === 'motorist' || Boolean(thread.jobId ?? thread.lastMessage);

  const linkItems = listThreadLinks(thread, role).map(({ path, ...link }) => ({
    ...link,
    onPress: () => router.push(path),
  }));

  return (
    <>
      <MenuButton
        title={thread.otherPartyName}
        items={[
          ...linkItems,
          lastIncomingId !== undefined && {
            icon: 'flag-outline',
            title: 'Report their last message',
            onPress: () => report.open(lastIncomingId),
          },
          block
            ? { icon: 'ban-outline', title: 'Unblock', onPress: () => unblock.run(block) }
            : canBlock && {
                icon: 'ban-outline',
                title: 'Block',
                isDestructive: true,
                onPress: blockSheet.open,
              },
        ]}
      />
      {report.sheet}
      <BlockSheet
        {...blockSheet.sheetProps}
        partyId={getOtherPartyId(thread, role)}
        name={thread.otherPartyName}
      />
    </>
  );
}
