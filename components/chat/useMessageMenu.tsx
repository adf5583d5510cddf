import { useReportSheet } from '@/components/moderation/useReportSheet';
import { ListRow, playSelectionHaptic, RowGroup, Sheet, Text } from '@/design-system';
import { useItemDisclosure } from '@/hooks/useItemDisclosure';

import type { TimelineItem } from './timeline';

/** Returns the sheets behind a long press on a message: its text to copy, and Report for an incoming one. */
export function useMessageMenu() {
  const menu = useItemDisclosure<TimelineItem>();
  const report = useReportSheet('message');
  const { item } = menu;
  const reportableId = item && !item.isOwnSide ? item.messageId : null;

  function open(pressedItem: TimelineItem) {
    if (pressedItem.isOwnSide && pressedItem.body === '') return;
    playSelectionHaptic();
    menu.open(pressedItem);
  }

  function openReport(messageId: string) {
    menu.close();
    report.open(messageId);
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
            <ListRow
              icon="flag-outline"
              title="Report this message"
              onPress={() => openReport(reportableId)}
            />
          </RowGroup>
        )}
      </Sheet>
      {report.sheet}
    </>
  );
  return { open, sheets };
}
