import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { SosButton } from '@/components/common/SosButton';
import { ConsentNotice } from '@/components/legal/ConsentNotice';
import { Column, ListRow, Logo, Row, RowGroup, Screen, spacing, Text } from '@/design-system';

import { CONTACT_METHODS } from './contact';
import { useIsSmsAvailable } from './useIsSmsAvailable';
import { WelcomeHero } from './WelcomeHero';

/** Below this width, the headline's second line would wrap at title size. */
const MIN_TITLE_WIDTH = 375;

export function WelcomeScreen() {
  const isSmsAvailable = useIsSmsAvailable();
  const headlineVariant = useWindowDimensions().width < MIN_TITLE_WIDTH ? 'heading' : 'title';
  return (
    <Screen
      header={
        <Row gap="md">
          <Logo size={36} />
          <Text fill variant="subheading" maxFontSizeMultiplier={1.4}>
            Pitkaki
          </Text>
          <SosButton />
        </Row>
      }
    >
      <WelcomeHero />
      <Column gap="xs" style={{ marginTop: spacing.sm }}>
        <Text variant={headlineVariant} role="heading">
          {'Describe it once.\nCompare real quotes.'}
        </Text>
        <Text color="secondary">Workshops across Singapore quote for your repair. You choose.</Text>
      </Column>
      <RowGroup>
        <ListRow
          icon={CONTACT_METHODS.email.icon}
          title="Continue with e-mail"
          onPress={() => router.push('/sign-in?method=email')}
        />
        {isSmsAvailable && (
          <ListRow
            icon={CONTACT_METHODS.phone.icon}
            title="Continue with phone"
            onPress={() => router.push('/sign-in?method=phone')}
          />
        )}
      </RowGroup>
      <ConsentNotice />
    </Screen>
  );
}
