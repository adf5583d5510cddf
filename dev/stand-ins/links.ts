import { toast } from 'sonner-native';

import type { LinkAdapter } from '@/services/device/links';

/** Names the hand-off in a toast instead of leaving the page. */
export const links: LinkAdapter = {
  openUrl: (url) => Promise.resolve(toast(`A phone would open ${url}`)),
  openSettings: () => Promise.resolve(void toast('A phone would open Settings')),
  // The page is replaced, and the return link starts the app again.
  openAuthSession: (url) => new Promise(() => location.assign(url)),
};
