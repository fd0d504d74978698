import type { ImportKind, TrackPoint } from '@cairnwell/core/entities';
import {
  listMissingSourceSettings,
  normalizeRoute,
  planSampleImport,
  type HealthSample,
} from '@cairnwell/core/health';
import { DAY_MS, type Timestamp } from '@cairnwell/core/time';
import {
  commitChanges,
  insertRecord,
  readRecords,
  selectDeviceValue,
  type LocalStore,
} from '@/data';
import type { HealthStore, SamplePage } from '@/services';

export const SKIPPED_COUNTS_KEY = 'skippedSampleCounts';
export const EXCLUDED_TIMES_KEY = 'earliestExcludedTimes';
const PENDING_ROUTES_KEY = 'pendingRoutes';
/** An older workout's route is read when the workout is opened. */
const ROUTE_IMPORT_WINDOW_MS = 30 * DAY_MS;
/** A watch may deliver a route this long after its workout. */
const ROUTE_RETRY_WINDOW_MS = 2 * DAY_MS;

export type SkippedCounts = Partial<Record<ImportKind, number>>;
export type ExcludedTimes = Record<string, Timestamp>;

interface ImportOptions {
  cursorKey?: string;
  isIncluded?: (sample: HealthSample) => boolean;
}

interface PendingRoute {
  id: string;
  externalId: string;
  end: Timestamp;
}

export function getCursorKey(kind: ImportKind): string {
  return `healthCursor.${kind}`;
}

function listPendingRoutes(store: LocalStore): PendingRoute[] {
  return selectDeviceValue<PendingRoute[]>(store.state.getState(), PENDING_ROUTES_KEY) ?? [];
}

/** The cursor is committed with its page, so that an interruption neither skips nor repeats it. */
async function commitPage(
  store: LocalStore,
  kind: ImportKind,
  page: SamplePage,
  cursorKey: string,
): Promise<void> {
  const settings = await readRecords(store, 'sourceSetting');
  const { readings, vitals, workouts, skippedCount, earliestExcludedTimes } = planSampleImport(
    page.samples,
    settings,
    selectDeviceValue<ExcludedTimes>(store.state.getState(), EXCLUDED_TIMES_KEY),
  );
  const newSettings = listMissingSourceSettings([...readings, ...vitals, ...workouts], settings);
  const deviceValues: Record<string, unknown> = {
    [cursorKey]: page.cursor,
    [EXCLUDED_TIMES_KEY]: earliestExcludedTimes,
  };
  if (skippedCount > 0 || page.isRestart) {
    const counts = selectDeviceValue<SkippedCounts>(store.state.getState(), SKIPPED_COUNTS_KEY);
    const previousCount = page.isRestart ? 0 : (counts?.[kind] ?? 0);
    deviceValues[SKIPPED_COUNTS_KEY] = { ...counts, [kind]: previousCount + skippedCount };
  }
  const pendingRoutes = workouts.flatMap(({ id, externalId, end }) =>
    externalId && store.options.getNow() - end < ROUTE_IMPORT_WINDOW_MS
      ? { id, externalId, end }
      : [],
  );
  if (pendingRoutes.length > 0)
    deviceValues[PENDING_ROUTES_KEY] = [...listPendingRoutes(store), ...pendingRoutes];
  await commitChanges(
    store,
    [
      ...readings.map((reading) => insertRecord('weightReading', reading.id, reading)),
      ...vitals.map((reading) => insertRecord('vitalReading', reading.id, reading)),
      ...workouts.map((workout) => insertRecord('workout', workout.id, workout)),
      ...newSettings.map((setting) => insertRecord('sourceSetting', setting.id, setting)),
    ],
    { deviceValues },
  );
}

export async function importSamples(
  store: LocalStore,
  healthStore: HealthStore,
  kind: ImportKind,
  { cursorKey = getCursorKey(kind), isIncluded = () => true }: ImportOptions = {},
): Promise<void> {
  for (;;) {
    const cursor = selectDeviceValue<string>(store.state.getState(), cursorKey);
    const page = await healthStore.readSamples(kind, cursor);
    if (page.cursor !== cursor)
      await commitPage(
        store,
        kind,
        { ...page, samples: page.samples.filter(isIncluded) },
        cursorKey,
      );
    if (!page.hasMore) return;
    // Lets input and rendering run between pages.
    await new Promise((resolve) => setTimeout(resolve));
  }
}

/** Has no effect once the workout is deleted, because its route then has a tombstone too. */
export async function saveImportedRoute(
  store: LocalStore,
  workoutId: string,
  route: readonly TrackPoint[],
): Promise<void> {
  const points = normalizeRoute(route);
  if (points.length > 0)
    await commitChanges(store, [insertRecord('workoutRoute', workoutId, { points })]);
}

export async function importPendingRoutes(
  store: LocalStore,
  healthStore: HealthStore,
): Promise<void> {
  const pendingRoutes = listPendingRoutes(store);
  const remainingRoutes: PendingRoute[] = [];
  for (const pendingRoute of pendingRoutes) {
    // An unreadable route is retried like a missing one, so that it never blocks the others.
    const route = await healthStore
      .readRoutePoints(pendingRoute.externalId)
      .catch((error: unknown) => {
        store.options.reportError(error);
        return [];
      });
    if (route === 'consentRequired') continue;
    if (route.length > 0) await saveImportedRoute(store, pendingRoute.id, route);
    else if (store.options.getNow() - pendingRoute.end < ROUTE_RETRY_WINDOW_MS)
      remainingRoutes.push(pendingRoute);
  }
  if (remainingRoutes.length < pendingRoutes.length) {
    await commitChanges(store, [], { deviceValues: { [PENDING_ROUTES_KEY]: remainingRoutes } });
  }
}
