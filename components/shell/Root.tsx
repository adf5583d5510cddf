import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';

import { IsDarkThemeContext, PlatformInputsContext } from '@/design-system';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Device } from '@/services/device/types';
import { createRuntime, type Runtime } from '@/store/runtime';

import { RecoveryScreen } from './RecoveryScreen';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../../app');

async function startApp(device: Device): Promise<Runtime> {
  const fonts = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, ...Ionicons.font };
  await loadFonts(fonts);
  return createRuntime(device);
}

function StartedApp({ device }: { device: Device }) {
  const [runtime, setRuntime] = useState<Runtime | 'failed'>();

  useEffect(() => {
    if (runtime === undefined) startApp(device).then(setRuntime, () => setRuntime('failed'));
    else SplashScreen.hide();
  }, [device, runtime]);

  if (runtime === undefined) return null;
  if (runtime === 'failed') return <RecoveryScreen onRetry={() => setRuntime(undefined)} />;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <PlatformInputsContext value={device}>
          <ExpoRoot context={routeContext} />
        </PlatformInputsContext>
      </Provider>
    </RuntimeContext>
  );
}

/** The whole app, on the device that the entry point hands in. */
export function Root({ device }: { device: Device }) {
  return (
    <IsDarkThemeContext value={useColorScheme() === 'dark'}>
      <StartedApp device={device} />
    </IsDarkThemeContext>
  );
}
