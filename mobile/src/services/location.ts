import type { TrackPoint } from '@cairnwell/core/entities';
import type { LocationFix } from '@cairnwell/core/movement';
import type { ComponentType } from 'react';
import type { PermissionStatus } from './system';

export type FixHandler = (fixes: readonly LocationFix[]) => Promise<void>;

export interface LocationService {
  /** `denied` also when location is switched off or only approximate, since neither yields a route. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Updates continue with the screen locked. Call it while the app is in the foreground. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Set at launch, because the system may deliver fixes to a process that has no screen. */
  setFixHandler(handler: FixHandler): void;
}

export interface RouteMapViewProps {
  /** Not empty. */
  points: readonly TrackPoint[];
  /** Called when no map can be shown, because the key is missing or tiles do not load. */
  onUnavailable: () => void;
}

/** A static map that fills its parent and fits the route. */
export type RouteMapView = ComponentType<RouteMapViewProps>;
