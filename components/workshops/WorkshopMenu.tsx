import { useState } from 'react';

import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { useBlock, useUnblock } from '@/components/moderation/useBlock';
import { IconButton, ListRow, RowGroup, Sheet } from '@/design-system';
import type { Workshop } from '@/services/api/generated';

type SheetName = 'menu' | 'report' | 'block';

/** A motorist's button for reporting and blocking a workshop. */
export function WorkshopMenu({ workshop: { id, name } }: { workshop: Workshop }) {
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const block = useBlock(id);
  const unblock = useUnblock();
  const closeSheet = () => setOpenSheet(undefined);
  const getSheetProps = (sheet: SheetName) => ({
    isOpen: openSheet === sheet,
    onClose: closeSheet,
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet {...getSheetProps('menu')} title={name}>
        <RowGroup>
          <ListRow
            icon="flag-outline"
            title="Report this workshop"
            onPress={() => setOpenSheet('report')}
          />
          {block ? (
            <ListRow
              icon="ban-outline"
              title="Unblock this workshop"
              onPress={() => {
                closeSheet();
                unblock.run(block);
              }}
            />
          ) : (
            <ListRow
              isDestructive
              icon="ban-outline"
              title="Block this workshop"
              onPress={() => setOpenSheet('block')}
            />
          )}
        </RowGroup>
      </Sheet>
      <ReportSheet {...getSheetProps('report')} subjectType="workshop" subjectId={id} />
      <BlockSheet {...getSheetProps('block')} partyId={id} name={name} />
    </>
  );
}
