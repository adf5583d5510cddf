import type { ErrorBoundaryProps } from 'expo-router';

import { AppProviders } from '@/components/shell/AppProviders';
import { RecoveryScreen } from '@/components/shell/RecoveryScreen';
import { RootNavigator } from '@/components/shell/RootNavigator';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <RecoveryScreen onRetry={() => void retry()} />;
}
