import { router } from 'expo-router';

import { SetupHeader } from '@/components/account/SetupHeader';
import { PageIntro } from '@/components/common/PageIntro';
import {
  Card,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Timeline,
  type TimelineStep,
} from '@/design-system';

const STEPS: TimelineStep[] = [
  { label: 'Fill in your profile', state: 'current' },
  { label: 'We check and approve it', state: 'upcoming' },
  { label: 'Quote and win jobs', state: 'upcoming' },
];

export function SetupScreen() {
  return (
    <Screen gap="lg" header={<SetupHeader />}>
      <PageIntro title="Bring your workshop to Pitkaki">
        Motorists across Singapore describe the problem. You send a price, and they book.
      </PageIntro>
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          title="Set up a workshop"
          subtitle="If it's new to Pitkaki"
          onPress={() => router.push('/setup/create')}
        />
        <ListRow
          icon="people-outline"
          title="Join with a code"
          subtitle="If its owner invited you"
          onPress={() => router.push('/setup/join')}
        />
      </RowGroup>
      <Section title="For a new workshop">
        <Card>
          <Timeline steps={STEPS} />
        </Card>
      </Section>
    </Screen>
  );
}
