import { useEffect, useState } from 'react';

import { getDevicePosition } from '@/services/location';
import type { Coordinates } from '@/utils/distance';

/**
 * Reads the phone's position once. `position` is undefined while locating, and null when it is
 * unavailable. `locate` asks for permission and reads it again.
 */
export function useDevicePosition(shouldAskPermission: boolean) {
  const [position, setPosition] = useState<Coordinates | null>();

  useEffect(() => {
    void getDevicePosition(shouldAskPermission).then(setPosition);
  }, [shouldAskPermission]);

  async function locate() {
    const nextPosition = await getDevicePosition(true);
    setPosition(nextPosition);
    return nextPosition;
  }

  return { position, locate };
}
