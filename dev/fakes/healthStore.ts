import type { TrackPoint } from '@cairnwell/core/entities';
import {
  getImportTracker,
  OWN_SOURCE_ID,
  type ActivityTotals,
  type HealthSample,
  type StepTotal,
} from '@cairnwell/core/health';
import { sumPausedSec } from '@cairnwell/core/movement';
import { toLocalDate } from '@cairnwell/core/time';
import type { StoreApi } from 'zustand/vanilla';
import type { HealthStore, SystemService } from '@/services';
import { TODAY_STEP_COUNT } from '../demoHealthData';
import type { FakePermissions } from './permissions';
import { createPersistedStore, type StateStorage } from './stateStorage';

const PAGE_SIZE = 200;

interface HealthStoreState {
  /** In insertion order. A saved workout's `externalId` is its id in the app. */
  samples: HealthSample[];
  /** By the workout's `externalId`. */
  routes: Record<string, TrackPoint[]>;
  activityTotals: ActivityTotals;
  /** The days before today. */
  stepHistory: StepTotal[];
  /** As in Health Connect, where each route of another app needs a prompt. */
  isRouteConsentRequired: boolean;
  /** Blood pressure and glucose are unreadable until a request has included them. */
  hasRequestedVitals: boolean;
}

export interface FakeHealthStore extends HealthStore {
  state: StoreApi<HealthStoreState>;
  addSamples(samples: readonly HealthSample[]): void;
  setRoute(externalId: string, points: readonly TrackPoint[]): void;
}

export function createFakeHealthStore(
  storage: StateStorage,
  permissions: FakePermissions,
  system: SystemService,
): FakeHealthStore {
  const state = createPersistedStore<HealthStoreState>(storage, 'healthStore', {
    samples: [],
    routes: {},
    activityTotals: { steps: TODAY_STEP_COUNT, activeKcal: 212 },
    stepHistory: [],
    isRouteConsentRequired: false,
    hasRequestedVitals: false,
  });
  const isGranted = (): boolean => permissions.getStatus('health') === 'granted';
  const getRoute = (externalId: string): TrackPoint[] =>
    isGranted() ? (state.getState().routes[externalId] ?? []) : [];

  function addSamples(addedSamples: readonly HealthSample[]): void {
    state.setState(({ samples }) => ({ samples: samples.concat(addedSamples) }));
  }

  function setRoute(externalId: string, points: readonly TrackPoint[]): void {
    state.setState(({ routes }) => ({ routes: { ...routes, [externalId]: [...points] } }));
  }

  return {
    state,
    addSamples,
    setRoute,
    provider: 'appleHealth',
    kinds: ['weight', 'bodyFat', 'leanMass', 'waist', 'bmi', 'workout', 'bloodPressure', 'glucose'],
    getAccess: async () => permissions.getStatus('health'),
    async requestAccess({ includesVitals }) {
      if (includesVitals) state.setState({ hasRequestedVitals: true });
      return permissions.requestPermission('health');
    },
    canRequestVitals: async () => !state.getState().hasRequestedVitals,
    openSettings: () => system.openAppSettings(),
    async readSamples(kind, cursor) {
      const offset = Number(cursor ?? 0);
      const isRequested =
        getImportTracker(kind) !== 'readings' || state.getState().hasRequestedVitals;
      const samples = (isGranted() && isRequested ? state.getState().samples : [])
        .filter((sample) => sample.kind === kind)
        .slice(offset, offset + PAGE_SIZE);
      const hasMore = samples.length > 0;
      return { samples, cursor: hasMore ? String(offset + samples.length) : cursor, hasMore };
    },
    readActivityTotals: async () =>
      isGranted() ? state.getState().activityTotals : { steps: null, activeKcal: null },
    async readDailySteps({ start, end }) {
      if (!isGranted()) return [];
      const { stepHistory, activityTotals } = state.getState();
      return [
        ...stepHistory,
        { date: toLocalDate(end - 1), stepCount: activityTotals.steps ?? 0 },
      ].filter(({ date, stepCount }) => date >= toLocalDate(start) && stepCount > 0);
    },
    async readRoutePoints(externalId) {
      const points = getRoute(externalId);
      return points.length > 0 && state.getState().isRouteConsentRequired
        ? 'consentRequired'
        : points;
    },
    requestRoutePoints: async (externalId) => getRoute(externalId),
    async saveWorkout({ id, type, start, end, pauses, distanceM, route }) {
      if (!isGranted()) return false;
      if (state.getState().samples.some(({ externalId }) => externalId === id)) return true;
      const pausedSec = sumPausedSec(pauses);
      const origin = { externalId: id, source: OWN_SOURCE_ID, sourceLabel: 'Cairnwell' };
      if (route.length > 0) setRoute(id, route);
      addSamples([{ ...origin, kind: 'workout', type, start, end, pausedSec, distanceM }]);
      return true;
    },
  };
}
