import Constants from 'expo-constants';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { Coordinates, PinMapComponent, PinMapProps } from '@/src/services/location';

/** Keeps a single pin from zooming to street level. */
const MIN_SPAN_DEGREES = 1;
const SPAN_PADDING_FACTOR = 1.4;

function getAxisBounds(values: number[], maxSpan: number): { center: number; span: number } {
  if (values.length === 0) return { center: 0, span: maxSpan };
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = Math.max((max - min) * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES);
  return { center: (min + max) / 2, span: Math.min(span, maxSpan) };
}

/** MapKit throws on a span above 180 degrees of latitude or 360 of longitude. */
function getEnclosingRegion(points: Coordinates[]): Region {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const { center: latitude, span: latitudeDelta } = getAxisBounds(latitudes, 160);
  const { center: longitude, span: longitudeDelta } = getAxisBounds(longitudes, 340);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function NativePinMap(props: PinMapProps): ReactElement {
  const { pins, userCoordinates, colorScheme, onPinPress } = props;
  const mapRef = useRef<MapView>(null);
  const region = getEnclosingRegion(userCoordinates ? [...pins, userCoordinates] : pins);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Depends on the numbers, so that an unrelated render keeps the user's pan and zoom.
  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when the view is created.
      key={colorScheme}
      ref={mapRef}
      style={styles.map}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      {userCoordinates && (
        <Marker
          coordinate={{ latitude: userCoordinates.lat, longitude: userCoordinates.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
        >
          <View style={styles.userDot} />
        </Marker>
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          title={pin.title}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
    </MapView>
  );
}

/** Returns null on an Android build without a maps key, where mounting `MapView` crashes. */
export function getPinMap(): PinMapComponent | null {
  const isAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return isAvailable ? NativePinMap : null;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  userDot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#0A0A0A',
  },
});
