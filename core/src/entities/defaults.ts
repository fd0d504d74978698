// This module imports no schema library, because the device applies these defaults at launch.
import { PROFILE_ID, TRACKERS } from './constants';
import type { EntityName, EntityRecord } from './registry';
import type { Profile } from './schemas/profile';

type FieldDefaults = { [Name in EntityName]?: Partial<EntityRecord<Name>> };

/**
 * The value of a field that a new record omits, or that a record from an older release lacks.
 * Every field that is added to a released entity needs one.
 */
const FIELD_DEFAULTS = {
  profile: {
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
  },
  wellbeingCheckin: { symptoms: [], note: null },
} satisfies FieldDefaults;

export type DefaultedField<Name extends EntityName> = Name extends keyof typeof FIELD_DEFAULTS
  ? keyof (typeof FIELD_DEFAULTS)[Name]
  : never;

export const DEFAULT_PROFILE: Profile = { id: PROFILE_ID, updatedAt: 0, ...FIELD_DEFAULTS.profile };

export function getFieldDefaults(entity: EntityName): Readonly<Record<string, unknown>> {
  const defaults: FieldDefaults = FIELD_DEFAULTS;
  return defaults[entity] ?? {};
}
