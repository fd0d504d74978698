import { calculateRouteBounds } from '@cairnwell/core/movement';
import type { ReactElement } from 'react';
import { useAppTheme } from '@/design';
import type { RouteMapViewProps } from '@/services';

const WIDTH = 360;
const HEIGHT = 260;
/** The area that stays visible when a 320 pt screen crops the drawing. */
const ROUTE_WIDTH = 250;
const ROUTE_HEIGHT = 200;
const MIN_SPAN_DEGREES = 0.0005;
const PARK_PATH = 'M70 30C130 5 250 12 300 50S335 170 290 215 140 262 85 222 25 60 70 30Z';
const RIVER_PATH = 'M-10 120C30 150 15 215 60 245S150 262 170 280';
const ROAD_PATH =
  'M-10 40L120 -10M-10 75L60 50 150 95 250 80 370 110M200 -10L190 88 215 170 200 270M300 -10L330 100 320 190 370 240M215 170L320 190M215 170L110 185 50 270';

/** Draws the route over decorative scenery, which is not a map of the real place. */
export function BrowserRouteDrawing({ points }: RouteMapViewProps): ReactElement {
  const { colors } = useAppTheme();
  const bounds = calculateRouteBounds(points);
  const longitudeFactor = Math.cos((bounds.latitude * Math.PI) / 180);
  const scale = Math.min(
    ROUTE_WIDTH / Math.max(bounds.longitudeDelta * longitudeFactor, MIN_SPAN_DEGREES),
    ROUTE_HEIGHT / Math.max(bounds.latitudeDelta, MIN_SPAN_DEGREES),
  );
  const positions = points.map(([latitude, longitude]) => ({
    cx: WIDTH / 2 + (longitude - bounds.longitude) * longitudeFactor * scale,
    cy: HEIGHT / 2 - (latitude - bounds.latitude) * scale,
  }));
  const polyline = positions.map(({ cx, cy }) => `${cx.toFixed(1)},${cy.toFixed(1)}`).join(' ');
  return (
    <svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <rect width={WIDTH} height={HEIGHT} fill={colors.textSecondary} opacity={0.1} />
      <path d={PARK_PATH} fill={colors.movement} opacity={0.12} />
      <path d={RIVER_PATH} stroke={colors.water} strokeWidth={16} opacity={0.2} />
      <ellipse cx={160} cy={135} rx={22} ry={12} fill={colors.water} opacity={0.2} />
      <path d={ROAD_PATH} stroke={colors.surface} strokeWidth={4} />
      <polyline points={polyline} stroke={colors.surface} strokeWidth={9} />
      <polyline points={polyline} stroke={colors.movement} strokeWidth={4.5} />
      <circle
        {...positions[0]}
        r={6}
        fill={colors.surface}
        stroke={colors.movement}
        strokeWidth={3.5}
      />
      <circle
        {...positions.at(-1)}
        r={7.5}
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </svg>
  );
}
