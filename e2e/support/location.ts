/** Returns the `openApp` options of a phone that may read its position. */
export function buildLocationOptions(latitude: number, longitude: number) {
  return { permissions: ['geolocation'], geolocation: { latitude, longitude } };
}

export const AT_BISHAN = buildLocationOptions(1.351, 103.848);
