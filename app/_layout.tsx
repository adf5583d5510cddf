import type { ErrorBoundaryProps } from 'expo-router';

import { AppProviders } from '@/components/shell/AppProviders';
import { RecoveryScreen } from '@/components/shell/RecoveryScreen';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { useAppDispatch } from '@/hooks/useStore';
import { baseApi } from '@/services/api/base';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const dispatch = useAppDispatch();

  function recover() {
    // The cache survives restarts, so an error that cached data causes would otherwise repeat.
    dispatch(baseApi.util.resetApiState());
    void retry();
  }

  return <RecoveryScreen onRetry={recover} />;
}
