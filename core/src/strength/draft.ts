import { group } from 'd3-array';
import type { WorkoutFormInput } from '../movement/form';
import { parseTypedNumber } from '../numbers';
import { createEntryTime, HOUR_MS, MINUTE_MS, type EntryTime, type Timestamp } from '../time';
import type { StrengthExercise, StrengthSet } from './history';

export const MAX_EXERCISE_COUNT = 50;
export const MAX_SET_COUNT = 50;
const MAX_REPETITION_COUNT = 1000;
const MAX_LOAD_KG = 1000;
/** A session that is finished later than this after its last change ended with that change. */
const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;
/** A longer span shows that the session was left open, so its duration is unknown. */
const MAX_SESSION_SPAN_MS = 3 * HOUR_MS;

/** Holds typed text. A blank or zero `load` means body weight. */
export interface DraftSet {
  repetitions: string;
  load: string;
  isDone: boolean;
}

export interface DraftExercise extends Omit<StrengthExercise, 'sets'> {
  sets: DraftSet[];
}

/** A strength session in progress. */
export interface SessionDraft {
  startedAt: Timestamp;
  changedAt: Timestamp;
  /** The proposed start of a session that is logged for an earlier day. */
  backdatedTime: EntryTime | null;
  exercises: DraftExercise[];
}

/** Prefills `sets`, or one blank set if there are none. */
export function createDraftExercise(
  { exerciseId, name, sets }: StrengthExercise,
  isDone = false,
): DraftExercise {
  const draftSets = sets.map(({ repetitionCount, loadKg }) => ({
    repetitions: String(repetitionCount),
    load: String(loadKg ?? ''),
    isDone,
  }));
  return {
    exerciseId,
    name,
    sets: sets.length > 0 ? draftSets : [{ repetitions: '', load: '', isDone }],
  };
}

/** Joins the sets of an exercise that occurs twice, so that `exerciseId` is unique in a draft. */
export function createDraftExercises(
  exercises: readonly StrengthExercise[],
  isDone: boolean,
): DraftExercise[] {
  return [...group(exercises, ({ exerciseId }) => exerciseId).values()].map((occurrences) =>
    createDraftExercise(
      occurrences.reduce((joined, { sets }) => ({ ...joined, sets: [...joined.sets, ...sets] })),
      isDone,
    ),
  );
}

/** Returns the set, or the name of its first invalid field. */
export function parseDraftSet({
  repetitions,
  load,
}: DraftSet): StrengthSet | 'repetitions' | 'load' {
  const repetitionCount = parseTypedNumber(repetitions) ?? 0;
  if (
    !Number.isInteger(repetitionCount) ||
    repetitionCount < 1 ||
    repetitionCount > MAX_REPETITION_COUNT
  )
    return 'repetitions';
  const loadKg = load.trim() === '' ? 0 : parseTypedNumber(load);
  if (loadKg === null || loadKg < 0 || loadKg > MAX_LOAD_KG) return 'load';
  return { repetitionCount, loadKg: loadKg || null };
}

/** Returns the sets that are done, or null if one of them is invalid. */
export function parseDraftExercises(
  drafts: readonly DraftExercise[],
): { exercises: StrengthExercise[]; omittedSetCount: number } | null {
  const exercises: StrengthExercise[] = [];
  let omittedSetCount = 0;
  for (const draft of drafts) {
    const results = draft.sets.filter(({ isDone }) => isDone).map(parseDraftSet);
    const sets = results.filter((result) => typeof result !== 'string');
    if (sets.length < results.length) return null;
    omittedSetCount += draft.sets.length - sets.length;
    if (sets.length > 0) exercises.push({ ...draft, sets });
  }
  return { exercises, omittedSetCount };
}

/** A null `startTime` means that the session has just ended. */
export function proposeSessionTime(
  { startedAt, changedAt, backdatedTime }: SessionDraft,
  now: Timestamp,
): Pick<WorkoutFormInput, 'durationMinutes' | 'startTime'> {
  if (backdatedTime) return { durationMinutes: '', startTime: backdatedTime };
  const isIdle = now - changedAt > IDLE_TIMEOUT_MS;
  const spanMs = (isIdle ? changedAt : now) - startedAt;
  const isKnown = spanMs >= MINUTE_MS && spanMs <= MAX_SESSION_SPAN_MS;
  return {
    durationMinutes: isKnown ? String(Math.round(spanMs / MINUTE_MS)) : '',
    startTime: isIdle ? createEntryTime(startedAt) : null,
  };
}
