import { RECORDED_WORKOUT_TYPES } from '@cairnwell/core/entities';
import { listMissingSourceSettings } from '@cairnwell/core/health';
import {
  commitChanges,
  insertRecord,
  readRecords,
  selectDeviceValue,
  type LocalStore,
} from '@/data';
import type { HealthStore } from '@/services';
import { getCursorKey, importSamples } from './importSamples';

const HAS_SOURCE_SETTINGS_KEY = 'hasSourceSettings';
const HAS_ALL_WORKOUT_TYPES_KEY = 'hasAllWorkoutTypes';
const BACKFILL_CURSOR_KEY = 'workoutBackfillCursor';

function hasDeviceValue(store: LocalStore, name: string): boolean {
  return selectDeviceValue(store.state.getState(), name) !== undefined;
}

/** Release 1.0.0 stored a setting only for a source that had been switched. */
async function backfillSourceSettings(store: LocalStore): Promise<void> {
  const settings = listMissingSourceSettings(
    [...(await readRecords(store, 'weightReading')), ...(await readRecords(store, 'workout'))],
    await readRecords(store, 'sourceSetting'),
  );
  await commitChanges(
    store,
    settings.map((setting) => insertRecord('sourceSetting', setting.id, setting)),
    { deviceValues: { [HAS_SOURCE_SETTINGS_KEY]: true } },
  );
}

/** Release 1.0.0 advanced its cursor past every workout that was not a run, walk or ride. */
async function backfillWorkoutTypes(store: LocalStore, healthStore: HealthStore): Promise<void> {
  if (hasDeviceValue(store, getCursorKey('workout'))) {
    await importSamples(store, healthStore, 'workout', {
      cursorKey: BACKFILL_CURSOR_KEY,
      isIncluded: (sample) =>
        sample.kind === 'workout' && RECORDED_WORKOUT_TYPES.every((type) => type !== sample.type),
    });
    // No cursor means that reading workouts is refused at present.
    if (!hasDeviceValue(store, BACKFILL_CURSOR_KEY)) return;
  }
  await commitChanges(store, [], {
    deviceValues: { [HAS_ALL_WORKOUT_TYPES_KEY]: true, [BACKFILL_CURSOR_KEY]: undefined },
  });
}

/** Runs each backfill once per device. Call it before the regular import. */
export async function upgradeImports(
  store: LocalStore,
  healthStore: HealthStore,
  isMovementEnabled: boolean,
): Promise<void> {
  if (!hasDeviceValue(store, HAS_SOURCE_SETTINGS_KEY)) await backfillSourceSettings(store);
  if (isMovementEnabled && !hasDeviceValue(store, HAS_ALL_WORKOUT_TYPES_KEY))
    await backfillWorkoutTypes(store, healthStore);
}
