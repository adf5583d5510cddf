import { type FlexStyle, View, type ViewProps } from 'react-native';

import { useColors } from '../theme/theme';
import { spacing, type SpacingName } from '../tokens/metrics';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'none', align, justify, fill, style, ...rest }: FlexProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...rest }: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...rest}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().hairline }} />;
}
