import type { ComponentType } from 'react';

import type { PlatformInputs } from '@/design-system';

import type { FileAdapter } from './files';
import type { LinkAdapter } from './links';
import type { MapProps } from './Map';
import type { NotificationAdapter } from './notifications';
import type { SharingAdapter } from './sharing';
import type { TokenStore } from './tokenStore';

/** What the entry point hands to the app: the server's address and the phone's own services. */
export interface Device extends PlatformInputs {
  apiUrl: string;
  tokenStore: TokenStore;
  files: FileAdapter;
  links: LinkAdapter;
  notifications: NotificationAdapter;
  sharing: SharingAdapter;
  Map: ComponentType<MapProps>;
}
