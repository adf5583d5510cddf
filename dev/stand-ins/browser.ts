import { TextInput } from 'react-native';

import type { Device } from '@/services/device/types';

import { DatePicker } from './DatePicker';
import { files } from './files';
import { links } from './links';
import { Map } from './Map';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { Switch } from './Switch';

/** Makes a multiline input grow with its text, as it does on a phone. */
function enableGrowingInputs(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}

export function createBrowserDevice(apiUrl: string): Device {
  enableGrowingInputs();
  return {
    apiUrl,
    tokenStore: {
      load: () => Promise.resolve(localStorage.getItem('sessionToken')),
      save: (token) => Promise.resolve(localStorage.setItem('sessionToken', token)),
      clear: () => Promise.resolve(localStorage.removeItem('sessionToken')),
    },
    files,
    links,
    notifications,
    sharing,
    Map,
    DatePicker,
    Switch,
    SheetTextInput: TextInput,
  };
}
