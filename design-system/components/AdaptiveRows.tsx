import { Children, type ReactNode } from 'react';
import { type FlexStyle, StyleSheet } from 'react-native';

import { Column } from './Layout';
import { useIsTextLarge } from '../theme/theme';

// Both rows stack their children when the user's text is large.

/** Sets its children side by side at equal width. */
export function EqualRow({ children }: { children: ReactNode }) {
  const isStacked = useIsTextLarge();
  return (
    <Column gap="md" style={!isStacked && styles.row}>
      {Children.map(children, (child) => child && <Column fill={!isStacked}>{child}</Column>)}
    </Column>
  );
}

interface SplitRowProps {
  /** Takes the free width. */
  children: ReactNode;
  trailing: ReactNode;
  align?: FlexStyle['alignItems'];
}

/** Sets `trailing`, such as a price, beside its children. */
export function SplitRow({ children, trailing, align = 'flex-start' }: SplitRowProps) {
  const isStacked = useIsTextLarge();
  return (
    <Column
      gap={isStacked ? 'xs' : 'md'}
      align={isStacked ? 'flex-start' : align}
      style={!isStacked && styles.row}
    >
      <Column fill={!isStacked}>{children}</Column>
      {trailing ? <Column align={isStacked ? 'flex-start' : 'flex-end'}>{trailing}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
