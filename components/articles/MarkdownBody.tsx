import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { radii, spacing } from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';

import { useMarkdownStyles } from './markdownStyles';

const parser = MarkdownIt({ html: false, typographer: true });
// A link or image that fails this check stays plain text.
parser.validateLink = (url: string) => url.startsWith('https://');

const renderHeading: RenderFunction = (node, children) => (
  <View key={node.key} accessible role="heading" style={styles.heading}>
    {children}
  </View>
);

function renderImage(node: ASTNode) {
  return (
    <Image
      key={node.key}
      source={String(node.attributes.src)}
      accessibilityLabel={node.content}
      contentFit="contain"
      style={styles.image}
    />
  );
}

/** Renders Markdown. Raw HTML shows as text, and links and images need https. */
export function MarkdownBody({ markdown }: { markdown: string }) {
  const { openUrl } = useExternalApps();

  const renderLink: RenderFunction = (node, children) => (
    <Text
      key={node.key}
      role="link"
      onPress={() => openUrl(String(node.attributes.href), "Couldn't open that link.")}
    >
      {children}
    </Text>
  );

  const rules: RenderRules = {
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    image: renderImage,
    link: renderLink,
    softbreak: () => ' ',
  };

  return (
    <Markdown markdownit={parser} rules={rules} style={useMarkdownStyles()}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, marginBottom: spacing.sm },
  image: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.card },
});
