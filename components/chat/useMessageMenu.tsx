import { useState } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ListRow, playSelectionHaptic, RowGroup, Sheet, Text } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';

import type { TimelineItem } from './timeline';

/** Returns the sheets behind a long press on a message: its text to copy, and Report for an incoming one. */
export function useMessageMenu() {
  const [item, setItem] = useState<TimelineItem | null>(null);
  const menu = useDisclosure();
  const report = useDisclosure();
  const reportableId = item && !item.isOwnSide ? item.messageId : null;

  function open(pressedItem: TimelineItem) {
    if (pressedItem.isOwnSide && pressedItem.body === '') return;
    playSelectionHaptic();
    setItem(pressedItem);
    menu.open();
  }

  function openReport() {
    menu.close();
    report.open();
  }

  const sheets = (
    <>
      <Sheet {...menu.sheetProps} title="Message">
        {item?.body ? (
          <>
            <Text selectable>{item.body}</Text>
            <Text variant="caption" color="secondary">
              Press and hold the text to copy it.
            </Text>
          </>
        ) : null}
        {reportableId !== null && (
          <RowGroup>
            <ListRow icon="flag-outline" title="Report this message" onPress={openReport} />
          </RowGroup>
        )}
      </Sheet>
      {reportableId !== null && (
        <ReportSheet {...report.sheetProps} subjectType="message" subjectId={reportableId} />
      )}
    </>
  );
  return { open, sheets };
}
