export {
  createDraftExercise,
  createDraftExercises,
  MAX_EXERCISE_COUNT,
  MAX_SET_COUNT,
  parseDraftExercises,
  parseDraftSet,
  proposeSessionTime,
  type DraftExercise,
  type DraftSet,
  type SessionDraft,
} from './draft';
export {
  findBestSet,
  groupExerciseHistory,
  listBestValues,
  type ExerciseSession,
  type StrengthExercise,
  type StrengthSet,
} from './history';
