import type { ReactNode } from 'react';

import { Column, spacing, Text } from '@/design-system';

/** A page's large title, with one explanatory sentence. */
export function PageIntro({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm" style={{ paddingVertical: spacing.sm }}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="secondary">{children}</Text>
    </Column>
  );
}
