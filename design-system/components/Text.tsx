import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/theme';
import type { ColorName } from '../tokens/colors';
import { type TextVariant, typography } from '../tokens/typography';

/** Large type grows less with the phone's text size than body text, as the system's own does. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  heading: 1.5,
  subheading: 1.7,
  cardTitle: 1.8,
};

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
      {...rest}
      maxFontSizeMultiplier={rest.maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
