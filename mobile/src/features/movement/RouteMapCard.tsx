import type { TrackPoint } from '@cairnwell/core/entities';
import { downsampleRoute } from '@cairnwell/core/movement';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NoticeBanner, SurfaceCard } from '@/design';
import { movementText } from '@/i18n/movement';
import { useServices } from '@/services';

/** More points than this add no visible detail at the card's size. */
const MAX_DRAWN_POINT_COUNT = 1000;

export function RouteMapCard({ points }: { points: readonly TrackPoint[] }): ReactElement {
  const { RouteMapView, network } = useServices();
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => network.subscribe(setIsAvailable), [network]);

  if (!isAvailable)
    return <NoticeBanner icon={MapPinOff} message={movementText.detail.mapUnavailable} />;
  return (
    <SurfaceCard
      accessible
      role="img"
      aria-label={movementText.detail.routeMap}
      style={styles.card}
    >
      <RouteMapView
        points={downsampleRoute(points, MAX_DRAWN_POINT_COUNT)}
        onUnavailable={() => setIsAvailable(false)}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { height: 260, padding: 0, overflow: 'hidden' } });
