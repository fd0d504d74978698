import { PROFILE_ID, TRACKERS } from './constants';
import type { Profile } from './schemas/profile';

export const DEFAULT_PROFILE: Profile = {
  id: PROFILE_ID,
  updatedAt: 0,
  displayName: null,
  heightCm: null,
  goalWeightKg: null,
  waterGoalMl: 2000,
  kcalGoal: null,
  proteinGoalG: null,
  fibreGoalG: null,
  weightUnit: 'stLb',
  volumeUnit: 'ml',
  textSize: 1,
  theme: 'system',
  simpleHome: false,
  enabledFeatures: [...TRACKERS],
  showMedicineInReminders: false,
  dismissedMilestoneCount: null,
  coachConsentAt: null,
};
