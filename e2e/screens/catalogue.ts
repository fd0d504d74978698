import { COACH_GROUPS } from './groups/coach';
import { COMMUNITY_GROUPS } from './groups/community';
import { DIARY_GROUPS } from './groups/diary';
import { DRAFT_GROUPS } from './groups/drafts';
import { EMPTY_GROUPS } from './groups/empty';
import { FAILURE_GROUPS } from './groups/failures';
import { IMPORT_GROUPS } from './groups/import';
import { MOVEMENT_GROUPS } from './groups/movement';
import { ONBOARDING_GROUPS } from './groups/onboarding';
import { OTHER_MEDICINE_GROUPS } from './groups/otherMedicines';
import { RECORD_SAFETY_GROUPS } from './groups/recordSafety';
import { PLAN_HISTORY_GROUPS } from './groups/planHistory';
import { COOKING_GROUPS } from './groups/cooking';
import { PACKAGED_FOOD_GROUPS } from './groups/packagedFoods';
import { PRIVACY_GROUPS } from './groups/privacy';
import { REMINDER_GROUPS } from './groups/reminders';
import { SETTINGS_GROUPS } from './groups/settings';
import { SPEAK_GROUPS } from './groups/speak';
import { TOTAL_CHANGE_GROUPS } from './groups/totalChange';
import { TRACKER_GROUPS } from './groups/trackers';
import { TREATMENT_GROUPS } from './groups/treatment';
import { WEEKLY_REVIEW_GROUPS } from './groups/weeklyReview';
import type { ScreenGroup } from './screenState';

/** Every screen, with its empty, error and offline states and its main sheets and dialogs. */
export const SCREEN_GROUPS: readonly ScreenGroup[] = [
  ...ONBOARDING_GROUPS,
  ...TREATMENT_GROUPS,
  ...PLAN_HISTORY_GROUPS,
  ...WEEKLY_REVIEW_GROUPS,
  ...TRACKER_GROUPS,
  ...OTHER_MEDICINE_GROUPS,
  ...TOTAL_CHANGE_GROUPS,
  ...DIARY_GROUPS,
  ...PACKAGED_FOOD_GROUPS,
  ...COOKING_GROUPS,
  ...SPEAK_GROUPS,
  ...MOVEMENT_GROUPS,
  ...COMMUNITY_GROUPS,
  ...IMPORT_GROUPS,
  ...COACH_GROUPS,
  ...SETTINGS_GROUPS,
  ...REMINDER_GROUPS,
  ...PRIVACY_GROUPS,
  ...EMPTY_GROUPS,
  ...DRAFT_GROUPS,
  ...FAILURE_GROUPS,
  ...RECORD_SAFETY_GROUPS,
];
