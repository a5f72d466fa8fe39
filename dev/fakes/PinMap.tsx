import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Pattern, Rect } from 'react-native-svg';

import type { Coordinates, PinMapProps } from '@/src/services/location';

const PIN_SIZE = 32;
const USER_DOT_SIZE = 16;
const EDGE_PADDING = 40;
const GRID_SIZE = 32;
const MIN_SPAN_DEGREES = 0.5;
const COLORS = {
  light: { plane: '#F5F5F5', grid: '#E5E5E5', marker: '#0A0A0A' },
  dark: { plane: '#161616', grid: '#2A2A2A', marker: '#FFFFFF' },
};

/** Returns an equirectangular projection that fits `points` in `width` by `height`. */
function createProjection(
  points: Coordinates[],
  { width, height }: { width: number; height: number },
): (point: Coordinates) => { left: number; top: number } {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    (width - 2 * EDGE_PADDING) / Math.max((east - west) * longitudeScale, MIN_SPAN_DEGREES),
    (height - 2 * EDGE_PADDING) / Math.max(north - south, MIN_SPAN_DEGREES),
  );
  return (point) => ({
    left: width / 2 + (point.lng - center.lng) * longitudeScale * pointsPerDegree,
    top: height / 2 - (point.lat - center.lat) * pointsPerDegree,
  });
}

/** Draws the pins to scale on a grid. Each pin has the testID `map-pin-<id>`. */
export function FakePinMap(props: PinMapProps): ReactElement {
  const { pins, userCoordinates, colorScheme, onPinPress } = props;
  const [size, setSize] = useState({ width: 320, height: 240 });
  const colors = COLORS[colorScheme];
  const projectPoint = createProjection(userCoordinates ? [...pins, userCoordinates] : pins, size);

  return (
    <View
      testID="pin-map"
      style={[styles.plane, { backgroundColor: colors.plane }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <Pattern id="grid" width={GRID_SIZE} height={GRID_SIZE} patternUnits="userSpaceOnUse">
          <Path d={`M${GRID_SIZE} 0H0V${GRID_SIZE}`} fill="none" stroke={colors.grid} />
        </Pattern>
        <Rect width="100%" height="100%" fill="url(#grid)" />
      </Svg>
      {userCoordinates && (
        <View
          style={[styles.userDot, projectPoint(userCoordinates), { borderColor: colors.marker }]}
        />
      )}
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          testID={`map-pin-${pin.id}`}
          accessibilityRole="button"
          accessibilityLabel={pin.title}
          style={[styles.pin, projectPoint(pin)]}
          onPress={() => onPinPress(pin.id)}
        >
          <MaterialCommunityIcons name="map-marker" size={PIN_SIZE} color={colors.marker} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plane: { flex: 1, overflow: 'hidden' },
  pin: { position: 'absolute', marginLeft: -PIN_SIZE / 2, marginTop: -PIN_SIZE },
  userDot: {
    position: 'absolute',
    width: USER_DOT_SIZE,
    height: USER_DOT_SIZE,
    margin: -USER_DOT_SIZE / 2,
    borderRadius: USER_DOT_SIZE / 2,
    borderWidth: 4,
  },
});
