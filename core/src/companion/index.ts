export { buildEmptySnapshot, buildSnapshot, type SnapshotSource } from './buildSnapshot';
export {
  appendAcknowledgements,
  canUndoEntry,
  CLOCK_TOLERANCE_MS,
  COMPANION_SCHEMA_VERSION,
  getFirstRecentDate,
  isWithinUndoWindow,
  UNDO_WINDOW_MS,
} from './protocol';
export {
  companionSnapshotSchema,
  type CompanionSnapshot,
  type DoseTimes,
  type MedicationSection,
  type SnapshotHeader,
  type UndoTarget,
} from './snapshot';
export {
  listWorkoutPauses,
  parseWatchMessage,
  watchEventSchema,
  type WatchEvent,
  type WatchWorkout,
} from './watchEvent';
