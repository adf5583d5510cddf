import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { Map } from '../Map';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: ({ ref, ...props }) => <View aria-label="System map" {...props} />,
    Marker: (props) => <View aria-label={props.title} {...props} />,
  };
});

const coordinate = { latitude: 1.3, longitude: 103.8 };

function renderMap(hasGoogleMapsKey = true) {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  const centre = { lat: 1.35, lng: 103.82 };
  const handlers = { onPress: jest.fn(), onMarkerPress: jest.fn() };
  const markers = [{ id: 'p1', title: 'Station', ...centre }];
  render(
    <Map label="Map" height={200} centre={centre} spanKm={1} markers={markers} {...handlers} />,
  );
  return handlers;
}

test('a press on the map gives its coordinates', () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.getByLabelText('System map'), { nativeEvent: { coordinate } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1.3, lng: 103.8 });
});

test('a press on a marker gives its id', () => {
  const { onMarkerPress } = renderMap();

  fireEvent.press(screen.getByLabelText('Station'));

  expect(onMarkerPress).toHaveBeenCalledWith('p1');
});

test('a marker press that also reaches the map is not a map press', () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.getByLabelText('System map'), {
    nativeEvent: { action: 'marker-press', coordinate },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('without a Google Maps key, only Android replaces the map with a notice', () => {
  renderMap(false);

  expect(screen.queryAllByText('The map is unavailable.')).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});
