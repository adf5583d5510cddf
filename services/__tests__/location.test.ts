import * as Location from 'expo-location';

import { getDevicePosition } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers().resetAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test('gives the position once permission is granted', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 1.3, longitude: 103.8 },
  });

  expect(await getDevicePosition(true)).toEqual({ lat: 1.3, lng: 103.8 });
});

test('shows no permission dialog unless told to', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getDevicePosition(false)).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("shows Android's dialog for turning location on only when told to ask", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  await getDevicePosition(false);
  await getDevicePosition(true);

  expect(Location.getCurrentPositionAsync.mock.calls).toMatchObject([
    [{ mayShowUserSettingsDialog: false }],
    [{ mayShowUserSettingsDialog: true }],
  ]);
});

test('a position that never arrives gives null, like a denial', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = getDevicePosition(true);
  await jest.runAllTimersAsync();

  expect(await position).toBeNull();
});
