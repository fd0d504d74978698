import { createEntryTime, getUtcOffsetMinutes, type EntryTime, type Timestamp } from '../time';

/** The time zone in which reminders were last scheduled, identified by its offset at one instant. */
export interface ReminderZone extends EntryTime {
  /** A notification that triggered at or before this time was scheduled in another zone. */
  changedAt: Timestamp;
}

/** Returns `zone` itself while it is current. A daylight saving transition keeps `changedAt`. */
export function updateReminderZone(zone: ReminderZone | undefined, now: Timestamp): ReminderZone {
  const currentTime = createEntryTime(now);
  if (!zone) return { ...currentTime, changedAt: 0 };
  if (getUtcOffsetMinutes(zone.timestamp) !== zone.utcOffsetMinutes)
    return { ...currentTime, changedAt: now };
  return currentTime.utcOffsetMinutes === zone.utcOffsetMinutes
    ? zone
    : { ...zone, ...currentTime };
}
