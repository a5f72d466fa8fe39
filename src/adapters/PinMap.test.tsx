import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getPinMap } from './PinMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const PIN = { id: 'r12', title: 'J. Ortiz', lat: 30, lng: -98 };

function renderMap(props) {
  const PinMap = getPinMap();
  render(<PinMap pins={[PIN]} userCoordinates={null} colorScheme="light" {...props} />);
}

beforeEach(() => {
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
});

test('is unavailable without a maps key on Android only', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;

  expect(getPinMap() === null).toBe(Platform.OS === 'android');
});

test('fits the region to the pins and the user', () => {
  renderMap({ userCoordinates: { lat: 40, lng: -108 } });

  expect(screen.root.props.initialRegion).toEqual({
    latitude: 35,
    longitude: -103,
    latitudeDelta: 14,
    longitudeDelta: 14,
  });
});

test('shows the area around a single pin', () => {
  renderMap();

  expect(screen.root.props.initialRegion).toMatchObject({ latitude: 30, latitudeDelta: 1 });
});

test('uses a finite region without pins', () => {
  renderMap({ pins: [] });

  expect(Object.values(screen.root.props.initialRegion).every(Number.isFinite)).toBe(true);
});

test('reports the id of a pressed pin', () => {
  const onPinPress = jest.fn();
  renderMap({ onPinPress });

  fireEvent.press(screen.root.findByType('Marker'));

  expect(onPinPress).toHaveBeenCalledWith('r12');
});
