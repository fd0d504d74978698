import { createElement, useEffect, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { RouteMapView, RouteMapViewProps } from '@/services';
import { createPersistedStore, type StateStorage } from './stateStorage';

export interface FakeMap {
  state: StoreApi<{ hasTileFailure: boolean }>;
  RouteMapView: RouteMapView;
}

/** Without `RouteDrawing`, as in a test that has no DOM, the map renders nothing. */
export function createFakeMap(
  storage: StateStorage,
  RouteDrawing: RouteMapView | undefined,
): FakeMap {
  const state = createPersistedStore(storage, 'map', { hasTileFailure: false });

  function FakeRouteMap({ points, onUnavailable }: RouteMapViewProps): ReactElement | null {
    const { hasTileFailure } = useStore(state);
    useEffect(() => {
      if (hasTileFailure) onUnavailable();
    }, [hasTileFailure, onUnavailable]);
    return RouteDrawing && !hasTileFailure
      ? createElement(RouteDrawing, { points, onUnavailable })
      : null;
  }

  return { state, RouteMapView: FakeRouteMap };
}
