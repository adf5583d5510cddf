import { router } from 'expo-router';

import { Column, Row, spacing, Text } from '@/design-system';

import { PRIVACY } from './privacy';
import { TERMS } from './terms';
import { TextLink } from './TextLink';

export function ConsentNotice() {
  return (
    <Column align="center">
      <Text variant="caption" color="secondary" align="center">
        By continuing you agree to the
      </Text>
      {/* The margin takes back the blank part of the links' touch targets. */}
      <Row gap="xs" wrap justify="center" style={{ marginVertical: -spacing.md }}>
        <TextLink label={TERMS.title} onPress={() => router.push('/legal/terms')} />
        <Text variant="caption" color="secondary">
          and
        </Text>
        <TextLink label={PRIVACY.title} onPress={() => router.push('/legal/privacy')} />
      </Row>
    </Column>
  );
}
