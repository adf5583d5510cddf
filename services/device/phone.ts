import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Switch } from 'react-native';

import type { TextInputComponent } from '@/design-system';

import { DatePicker } from './DatePicker';
import { files } from './files';
import { links } from './links';
import { Map } from './Map';
import { notifications } from './notifications';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';
import type { Device } from './types';

export function createPhoneDevice(apiUrl: string): Device {
  return {
    apiUrl,
    tokenStore,
    files,
    links,
    notifications,
    sharing,
    Map,
    DatePicker,
    Switch,
    // The library types its ref with react-native-gesture-handler's wrapper of the same input.
    SheetTextInput: BottomSheetTextInput as TextInputComponent,
  };
}
