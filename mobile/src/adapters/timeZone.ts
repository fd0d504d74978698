import { DAY_MS, SECOND_MS, setTimeZoneOverride, type OffsetResolver } from '@cairnwell/core/time';
import { memoize } from 'es-toolkit/function/memoize';
import { getCalendars } from 'expo-localization';
import { findZoneOffsetMinutes } from './timeZoneOffset';

/** Limits the synchronous native calls that read the zone. */
const ZONE_CHECK_INTERVAL_MS = SECOND_MS;

/** Returns undefined for a `timeZone` that `Intl` does not know. */
function createOffsetResolver(timeZone: string): OffsetResolver | undefined {
  const currentOffset = findZoneOffsetMinutes(timeZone, Date.now());
  if (currentOffset === undefined) return undefined;
  const calculateOffset: OffsetResolver = (timestamp) =>
    findZoneOffsetMinutes(timeZone, timestamp) ?? currentOffset;
  // `Intl` is slow, so only a day with a transition is resolved by the instant.
  const getOffsetOnDay = memoize((dayIndex: number) => calculateOffset(dayIndex * DAY_MS));
  return (timestamp) => {
    if (!Number.isFinite(timestamp)) return NaN;
    const dayIndex = Math.floor(timestamp / DAY_MS);
    const offset = getOffsetOnDay(dayIndex);
    return offset === getOffsetOnDay(dayIndex + 1) ? offset : calculateOffset(timestamp);
  };
}

/**
 * Hermes keeps the zone in which it started, and React Native never calls its `resetTimezoneCache`.
 * After the device's zone changes, core/time therefore takes offsets from `Intl` instead of `Date`.
 * The check runs on use, so it also covers a change in the foreground or during background work.
 */
export function followDeviceTimeZone(): void {
  let [{ timeZone }] = getCalendars();
  let checkedAt = Date.now();
  let resolveOffset: OffsetResolver | undefined;
  setTimeZoneOverride(() => {
    const now = Date.now();
    if (Math.abs(now - checkedAt) < ZONE_CHECK_INTERVAL_MS) return resolveOffset;
    checkedAt = now;
    const [{ timeZone: currentZone }] = getCalendars();
    if (currentZone && currentZone !== timeZone) {
      timeZone = currentZone;
      resolveOffset = createOffsetResolver(currentZone);
    }
    return resolveOffset;
  });
}
