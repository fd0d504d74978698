import { ENTITY_NAMES, entityRegistry } from '@cairnwell/core/entities';
import { DAY_MS, type Timestamp } from '@cairnwell/core/time';
import { DEVICE_VALUE_PREFIX, getMonthKey, getRecordPrefix, OUTBOX_PREFIX } from './storageKeys';
import { listKeys, type StoreState } from './storeState';

/** Covers Home's 30-day figures. */
const LAUNCH_WINDOW_MS = 32 * DAY_MS;
/** Loaded whatever their age, so that the latest dose and weight show after a long break. */
const MIN_LAUNCH_PARTITION_COUNT = 2;

/** Lists the documents that are read before the first screen. Their size does not grow with history. */
export function listLaunchKeys(state: StoreState, now: Timestamp): string[] {
  const recordKeys = ENTITY_NAMES.filter((entity) => !entityRegistry[entity].isLarge).flatMap(
    (entity) => {
      const firstKey = getMonthKey(entity, now - LAUNCH_WINDOW_MS);
      return listKeys(state, getRecordPrefix(entity)).filter(
        (key, index, keys) => key >= firstKey || index >= keys.length - MIN_LAUNCH_PARTITION_COUNT,
      );
    },
  );
  return ['', OUTBOX_PREFIX, DEVICE_VALUE_PREFIX]
    .flatMap((prefix) => listKeys(state, prefix))
    .concat(recordKeys);
}
