import { Platform } from 'react-native';
import { toast } from 'sonner-native';

import type { Coordinates } from '@/utils/distance';

import { useDevice } from './useRuntime';

/** Returns functions that hand off to the dialler, the maps app and the phone's settings. */
export function useExternalApps() {
  const { links } = useDevice();

  function openUrl(url: string, failureMessage: string) {
    links.openUrl(url).catch(() => toast.error(failureMessage));
  }

  function openSettings() {
    links.openSettings().catch(() => toast.error("Couldn't open Settings."));
  }

  return {
    openUrl,

    callNumber: (number: string) => {
      openUrl(`tel:${number.replace(/[^\d+]/g, '')}`, `Couldn't open the dialler. Call ${number}.`);
    },

    openDirections: ({ lat, lng }: Coordinates) => {
      const url =
        Platform.OS === 'ios'
          ? `maps://?daddr=${lat},${lng}&dirflg=d`
          : `geo:${lat},${lng}?q=${lat},${lng}`;
      openUrl(url, "Couldn't open a maps app.");
    },

    openSettings,
    /** Shows `message` with a way to Settings, since the system stops asking for a denied permission. */
    showPermissionError: (message: string) => {
      toast.error(message, { action: { label: 'Open Settings', onClick: openSettings } });
    },
  };
}
