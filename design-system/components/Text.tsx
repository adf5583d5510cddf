import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/theme';
import type { ColorName } from '../tokens/colors';
import { type TextVariant, typography } from '../tokens/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a row. */
  fill?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, fill, style, ...rest }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
