export { buildEmptySnapshot, buildSnapshot, type SnapshotSource } from './buildSnapshot';
export {
  appendAcknowledgements,
  canUndoEntry,
  COMPANION_SCHEMA_VERSION,
  getFirstRecentDate,
  isWithinUndoWindow,
} from './protocol';
export {
  companionSnapshotSchema,
  type CompanionSnapshot,
  type DoseTimes,
  type MedicationSection,
  type SnapshotHeader,
  type TakenDose,
  type UndoTarget,
} from './snapshot';
export { findMedicineOnDate } from './treatmentSection';
export {
  listWorkoutPauses,
  parseWatchMessage,
  watchEventSchema,
  type WatchEvent,
  type WatchWorkout,
} from './watchEvent';
