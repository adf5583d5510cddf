import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { createTestDevice, renderWithRuntime } from '@/test-support/runtime';

import { NearbyScreen } from '../NearbyScreen';

jest.mock('expo-location');
jest.mock('@/assets/data/places.json', () => ({
  credits: { carpark: 'Sample Publisher' },
  places: [
    { id: 'far', kind: 'carpark', name: 'Far Deck', lat: 1.36, lng: 103.84 },
    { id: 'near', kind: 'carpark', name: 'Near Deck', lat: 1.351, lng: 103.84 },
    { id: 'pump', kind: 'petrol', name: 'Sample Pump', lat: 1.35, lng: 103.84 },
  ],
}));

const PICKER_TITLE = 'Pick a location on the map';
const Map = jest.fn(() => null);
const getMapProps = () => Map.mock.lastCall[0];

async function renderAt(position: Promise<{ latitude: number; longitude: number }>) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockReturnValue(position.then((coords) => ({ coords })));
  await renderWithRuntime(<NearbyScreen />, createTestDevice({ Map }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

const renderInSingapore = () => renderAt(Promise.resolve({ latitude: 1.35, longitude: 103.84 }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => jest.clearAllTimers());

test('lists one kind of place, nearest first', async () => {
  await renderInSingapore();

  const rows = screen.getAllByRole('button', { name: /^Directions to/ });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Directions to Near Deck, 110 m',
    'Directions to Far Deck, 1.1 km',
  ]);
});

test("names the list's source", async () => {
  await renderInSingapore();

  expect(screen.getByText('Source: Sample Publisher')).toBeOnTheScreen();
});

test("centres the map on a row's place and selects its marker", async () => {
  await renderInSingapore();

  fireEvent.press(screen.getByRole('button', { name: 'Show Far Deck on the map' }));

  expect(getMapProps()).toMatchObject({ selectedMarkerId: 'far', centre: { lat: 1.36 } });
});

test('returns the map to the origin for another kind', async () => {
  await renderInSingapore();
  fireEvent.press(screen.getByRole('button', { name: 'Show Far Deck on the map' }));

  fireEvent.press(screen.getByRole('tab', { name: 'Petrol' }));

  expect(getMapProps()).toMatchObject({ selectedMarkerId: undefined, centre: { lat: 1.35 } });
});

test('shows the picker after a location timeout', async () => {
  await renderAt(new Promise(() => undefined));
  expect(screen.queryByText(PICKER_TITLE)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(8000));

  expect(screen.getByText(PICKER_TITLE)).toBeOnTheScreen();
});

test('shows the picker outside Singapore', async () => {
  await renderAt(Promise.resolve({ latitude: 3.14, longitude: 101.69 }));

  expect(screen.getByText(/Nearby covers Singapore only/)).toBeOnTheScreen();
});

test('stays in the picker after a tap outside Singapore', async () => {
  await renderInSingapore();
  fireEvent.press(screen.getByRole('button', { name: 'Change location' }));

  act(() => getMapProps().onPress({ lat: 1.6, lng: 103.7 }));

  expect(screen.getByText(PICKER_TITLE)).toBeOnTheScreen();
});
