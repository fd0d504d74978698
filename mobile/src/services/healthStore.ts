import type { ImportKind, TrackPoint } from '@cairnwell/core/entities';
import type {
  ActivityTotals,
  CompletedWorkout,
  HealthSample,
  StepTotal,
  TimeInterval,
} from '@cairnwell/core/health';
import type { PermissionStatus } from './system';

export type HealthAccess = PermissionStatus | 'unavailable';

export interface SamplePage {
  samples: HealthSample[];
  /** Opaque. Equal to the requested cursor when the store has not changed. */
  cursor: string | undefined;
  hasMore: boolean;
  /** The requested cursor had expired, so this page starts again from the first sample. */
  isRestart?: boolean;
}

/** Apple Health or Health Connect. */
export interface HealthStore {
  provider: 'appleHealth' | 'healthConnect';
  /** The kinds that this provider stores. */
  kinds: readonly ImportKind[];
  /** The store listing, where the provider is a separate app that this device can install. */
  installUrl?: string;
  /** `granted` when at least one kind of data is readable. */
  getAccess(): Promise<HealthAccess>;
  /** Shows the system prompt if the system still allows it. Vitals are blood pressure and glucose. */
  requestAccess(scope: { includesVitals: boolean }): Promise<HealthAccess>;
  /** True while a request that includes vitals could give access to them. */
  canRequestVitals(): Promise<boolean>;
  /** Opens the system screen where the user changes this app's access. */
  openSettings(): Promise<void>;
  /** Reads the samples added after `cursor`. A kind without permission yields an empty page. */
  readSamples(kind: ImportKind, cursor: string | undefined): Promise<SamplePage>;
  readActivityTotals(interval: TimeInterval): Promise<ActivityTotals>;
  /** `interval` runs between local midnights. A day without steps is omitted. */
  readDailySteps(interval: TimeInterval): Promise<StepTotal[]>;
  /** Empty when the workout is unknown or has no route yet. */
  readRoutePoints(externalId: string): Promise<TrackPoint[] | 'consentRequired'>;
  /** Prompts for one route, so call it from a tap. Empty when the user refuses. */
  requestRoutePoints(externalId: string): Promise<TrackPoint[]>;
  /** Writes under this app's source id, once per `id`. Resolves with false when writing is not permitted. */
  saveWorkout(workout: CompletedWorkout): Promise<boolean>;
}
