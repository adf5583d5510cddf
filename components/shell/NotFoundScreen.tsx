import { router } from 'expo-router';

import { EmptyState, Header, Screen } from '@/design-system';

export function NotFoundScreen() {
  return (
    <Screen header={<Header title="Not found" />}>
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be mistyped or out of date."
        action={{ label: 'Go to Home', onPress: () => router.replace('/start') }}
      />
    </Screen>
  );
}
