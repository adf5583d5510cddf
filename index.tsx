import { registerRootComponent } from 'expo';

import { Root } from '@/components/shell/Root';
import { createPhoneDevice } from '@/services/device/phone';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must hold the server address at build time');

const device = createPhoneDevice(apiUrl);

registerRootComponent(() => <Root device={device} />);
