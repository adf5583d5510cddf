import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Root } from '@/components/shell/Root';
import type * as phoneModule from '@/services/device/phone';
import type { Device } from '@/services/device/types';

import { createBrowserDevice } from './stand-ins/browser';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8080';

function createDevice(): Device {
  if (Platform.OS === 'web') {
    // Browser tests store the address of their own server.
    const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${apiPort}`;
    return createBrowserDevice(apiUrl);
  }
  // Loaded only on a phone, because importing react-native-maps throws in a browser.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { createPhoneDevice } = require('@/services/device/phone') as typeof phoneModule;
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return createPhoneDevice(`http://${hostname}:${apiPort}`);
}

const device = createDevice();

registerRootComponent(() => <Root device={device} />);
