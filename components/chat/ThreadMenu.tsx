import { router } from 'expo-router';

import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useUnblock } from '@/components/moderation/useBlock';
import { IconButton, ListRow, RowGroup, Sheet } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { Block, Thread } from '@/services/api/generated';
import { selectLastIncomingMessage } from '@/store/conversations';

import { getOtherPartyId, listThreadLinks } from './threadLabels';

export function ThreadMenu({ thread, block }: { thread: Thread; block: Block | undefined }) {
  const role = useUser()?.role;
  const lastIncomingId = useAppSelector(
    (state) => selectLastIncomingMessage(state, thread.id, role)?.id,
  );
  const unblock = useUnblock();
  const menu = useDisclosure();
  const reportSheet = useDisclosure();
  const blockSheet = useDisclosure();

  function closeAndRun(action: () => void) {
    menu.close();
    action();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={menu.open} />
      <Sheet {...menu.sheetProps} title={thread.otherPartyName}>
        <RowGroup>
          {listThreadLinks(thread, role).map(({ path, ...link }) => (
            <ListRow key={path} {...link} onPress={() => closeAndRun(() => router.push(path))} />
          ))}
          {lastIncomingId && (
            <ListRow
              icon="flag-outline"
              title="Report their last message"
              onPress={() => closeAndRun(reportSheet.open)}
            />
          )}
          {block ? (
            <ListRow
              icon="ban-outline"
              title="Unblock"
              onPress={() => closeAndRun(() => unblock.run(block))}
            />
          ) : (
            <ListRow
              isDestructive
              icon="ban-outline"
              title="Block"
              onPress={() => closeAndRun(blockSheet.open)}
            />
          )}
        </RowGroup>
      </Sheet>
      {lastIncomingId && (
        <ReportSheet {...reportSheet.sheetProps} subjectType="message" subjectId={lastIncomingId} />
      )}
      <BlockSheet
        {...blockSheet.sheetProps}
        partyId={getOtherPartyId(thread, role)}
        name={thread.otherPartyName}
      />
    </>
  );
}
