import { PageIntro } from '@/components/common/PageIntro';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Card, Header, Screen, spacing, Text } from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';

import { LEGAL_DOCUMENTS } from './documents';
import { TextLink } from './TextLink';

export function LegalScreen({ page }: { page: string }) {
  const { openUrl } = useExternalApps();
  const document = LEGAL_DOCUMENTS.get(page);
  if (!document) return <NotFoundScreen />;
  return (
    <Screen header={<Header />} hidesOfflineBanner>
      <PageIntro title={document.title}>{document.summary}</PageIntro>
      {document.sections.map(({ title, paragraphs, link }) => (
        <Card key={title} style={link && { paddingBottom: spacing.xs }}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="secondary">
              {paragraph}
            </Text>
          ))}
          {link && (
            <TextLink
              label={link.label}
              onPress={() => openUrl(link.url, "Couldn't open the link.")}
            />
          )}
        </Card>
      ))}
    </Screen>
  );
}
