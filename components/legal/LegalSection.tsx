import { router } from 'expo-router';

import { ListRow, RowGroup, Section } from '@/design-system';

import { LEGAL_DOCUMENTS } from './documents';

export function LegalSection() {
  return (
    <Section title="About">
      <RowGroup>
        {Array.from(LEGAL_DOCUMENTS, ([page, { icon, title }]) => (
          <ListRow
            key={page}
            icon={icon}
            title={title}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
