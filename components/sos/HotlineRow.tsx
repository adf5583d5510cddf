import { IconDisc, ListRow } from '@/design-system';
import type { Hotline } from '@/services/api/generated';
import { joinParts } from '@/utils/text';

import { GROUP_DETAILS } from './hotlines';
import { useCallHotline } from './useHotlines';

export function HotlineRow({ hotline }: { hotline: Hotline }) {
  const callHotline = useCallHotline();
  const subtitle = joinParts(hotline.number, hotline.note);
  return (
    <ListRow
      title={hotline.label}
      subtitle={subtitle}
      icon={GROUP_DETAILS[hotline.group].icon}
      trailing={<IconDisc name="call-outline" />}
      accessibilityLabel={`Call ${hotline.label}, ${subtitle}`}
      onPress={() => callHotline(hotline.number)}
    />
  );
}
