import type { ReactNode } from 'react';

import { Column } from './Layout';
import { Text } from './Text';
import { spacing } from '../tokens/metrics';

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
