import * as Location from 'expo-location';

import type { Coordinates } from '@/utils/distance';

const POSITION_TIMEOUT_MS = 8000;

async function readPosition(): Promise<Coordinates> {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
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
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
