import { calculateRouteBounds } from '@cairnwell/core/movement';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useAppTheme } from '@/design';
import type { RouteMapViewProps } from '@/services';

/** The library has no tile error event, so a map that has not loaded by then counts as failed. */
const TILE_TIMEOUT_MS = 10_000;
const PADDING_FACTOR = 1.4;
const MIN_DELTA_DEGREES = 0.003;

export function GoogleRouteMap({ points, onUnavailable }: RouteMapViewProps): ReactElement | null {
  const { name: themeName, colors } = useAppTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  // Mounting the map without a key crashes Android natively.
  const hasApiKey = Boolean(
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY
      : process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  );

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(onUnavailable, hasApiKey ? TILE_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [hasApiKey, isLoaded, onUnavailable]);

  if (!hasApiKey) return null;
  const bounds = calculateRouteBounds(points);
  const coordinates = points.map(([latitude, longitude]) => ({ latitude, longitude }));
  const endCoordinate = coordinates.at(-1);
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        ...bounds,
        latitudeDelta: Math.max(bounds.latitudeDelta * PADDING_FACTOR, MIN_DELTA_DEGREES),
        longitudeDelta: Math.max(bounds.longitudeDelta * PADDING_FACTOR, MIN_DELTA_DEGREES),
      }}
      userInterfaceStyle={themeName === 'dark' ? 'dark' : 'light'}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setIsLoaded(true)}
    >
      <Polyline coordinates={coordinates} strokeColor={colors.movement} strokeWidth={5} />
      {endCoordinate && <Marker coordinate={endCoordinate} pinColor={colors.movement} />}
    </MapView>
  );
}
