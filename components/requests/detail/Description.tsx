import { useState } from 'react';

import { ScalePressable, Text } from '@/design-system';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 180;

/** A request's description. A long one starts collapsed, so that the quotes stay in view. */
export function Description({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  if (!isLong) return <Text color="secondary">{text}</Text>;
  return (
    <ScalePressable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text color="secondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <Text variant="captionStrong" color="brand">
        {isExpanded ? 'Show less' : 'Show more'}
      </Text>
    </ScalePressable>
  );
}
