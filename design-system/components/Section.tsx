import type { ReactNode } from 'react';

import { spacing } from '../tokens/metrics';
import { Column } from './Layout';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text variant="overline" color="secondary" role="heading" style={{ marginTop: spacing.sm }}>
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <Column gap="md">{children}</Column>
    </Column>
  );
}
