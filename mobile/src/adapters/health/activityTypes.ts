import type { WorkoutKind } from '@cairnwell/core/entities';
import type { ExerciseSample } from '@cairnwell/core/health';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { activityNames } from '@/i18n/health';

/** Activities of either health store that their workout type names completely. */
const GENERIC_ACTIVITIES = new Map<string, WorkoutKind>([
  ['walking', 'walk'],
  ['running', 'run'],
  ['cycling', 'ride'],
  ['biking', 'ride'],
  ['strength training', 'strength'],
  ['traditional strength training', 'strength'],
  ['functional strength training', 'strength'],
  ['swimming', 'swim'],
  ['swimming pool', 'swim'],
  ['exercise class', 'class'],
  ['yoga', 'yoga'],
  ['other', 'other'],
  ['other workout', 'other'],
]);

const ACTIVITY_PATTERNS: readonly (readonly [WorkoutKind, RegExp])[] = [
  ['walk', /^hiking/],
  ['run', /^running/],
  ['ride', /^biking/],
  ['swim', /^swimming/],
  ['strength', /^(weightlifting|calisthenics|core training|barbell|dumbbell|bench|deadlift)/],
  ['strength', /^(back extension|crunch|lat pull|lunge|plank|squat)/],
  ['class', /^(barre|boot camp|cardio dance|dance inspired|high intensity|kickboxing|mixed)/],
  ['class', /^(pilates|step training|water fitness)/],
];

/** `constantName` is the library's name for the activity, such as `tableTennis` or `TABLE_TENNIS`. */
export function classifyActivity(
  constantName = 'other',
): Pick<ExerciseSample, 'type' | 'activityName'> {
  const activity = constantName.replace(/([a-z])(?=[A-Z])|_/g, '$1 ').toLowerCase();
  const genericType = GENERIC_ACTIVITIES.get(activity);
  if (genericType) return { type: genericType };
  return {
    type: ACTIVITY_PATTERNS.find(([, pattern]) => pattern.test(activity))?.[0] ?? 'other',
    activityName: activityNames.get(activity) ?? upperFirst(activity),
  };
}
