import * as Location from 'expo-location';

import type { Coordinates } from '@/utils/distance';

const POSITION_TIMEOUT_MS = 8000;

async function readPosition(shouldAskPermission: boolean): Promise<Coordinates> {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // With location switched off, Android would otherwise prompt on every screen with a distance.
    mayShowUserSettingsDialog: shouldAskPermission,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Returns the phone's position, or null after a denial, a failure or a timeout. */
export async function getDevicePosition(shouldAskPermission: boolean): Promise<Coordinates | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = shouldAskPermission
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return null;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    });
    return await Promise.race([readPosition(shouldAskPermission), timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
