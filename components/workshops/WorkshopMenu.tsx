import { MenuButton } from '@/components/common/MenuButton';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { useBlock, useUnblock } from '@/components/moderation/useBlock';
import { useReportSheet } from '@/components/moderation/useReportSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Workshop } from '@/services/api/generated';

/** A motorist's button for reporting and blocking a workshop. */
export function WorkshopMenu({ workshop: { id, name } }: { workshop: Workshop }) {
  const report = useReportSheet('workshop');
  const blockSheet = useDisclosure();
  const block = useBlock(id);
  const unblock = useUnblock();

  return (
    <>
      <MenuButton
        title={name}
        items={[
          { icon: 'flag-outline', title: 'Report this workshop', onPress: () => report.open(id) },
          block
            ? {
                icon: 'ban-outline',
                title: 'Unblock this workshop',
                onPress: () => unblock.run(block),
              }
            : {
                icon: 'ban-outline',
                title: 'Block this workshop',
                isDestructive: true,
                onPress: blockSheet.open,
              },
        ]}
      />
      {report.sheet}
      <BlockSheet {...blockSheet.sheetProps} partyId={id} name={name} />
    </>
  );
}
