import type { DefaultedField } from './defaults';
import type { Appointment, ReviewQuestion } from './schemas/appointment';
import type { CustomFood, DrinkPreset, FoodEntry, PrivateRecipe, SavedMeal } from './schemas/food';
import type { ImportBatch } from './schemas/importBatch';
import type { SourceSetting, WeightReading } from './schemas/measurement';
import type { DoseEntry, MedicationPlan } from './schemas/medication';
import type { MedicineDose, MedicineSchedule } from './schemas/otherMedicine';
import type { Profile } from './schemas/profile';
import type { GoalChange, WeeklyNote } from './schemas/progress';
import type { ReminderSetting } from './schemas/reminder';
import type { SupplyPack } from './schemas/supply';
import type { CustomSymptom, SymptomEntry } from './schemas/symptom';
import type { VitalReading } from './schemas/vitalReading';
import type { WaterEntry } from './schemas/water';
import type { WellbeingCheckin } from './schemas/wellbeing';
import type { CustomExercise, DailySteps, Workout, WorkoutRoute } from './schemas/workout';

interface EntityRecordMap {
  profile: Profile;
  medicationPlan: MedicationPlan;
  importBatch: ImportBatch;
  doseEntry: DoseEntry;
  supplyPack: SupplyPack;
  weightReading: WeightReading;
  sourceSetting: SourceSetting;
  waterEntry: WaterEntry;
  foodEntry: FoodEntry;
  customFood: CustomFood;
  savedMeal: SavedMeal;
  workout: Workout;
  workoutRoute: WorkoutRoute;
  wellbeingCheckin: WellbeingCheckin;
  reminderSetting: ReminderSetting;
  appointment: Appointment;
  reviewQuestion: ReviewQuestion;
  medicineSchedule: MedicineSchedule;
  medicineDose: MedicineDose;
  vitalReading: VitalReading;
  symptomEntry: SymptomEntry;
  customSymptom: CustomSymptom;
  privateRecipe: PrivateRecipe;
  drinkPreset: DrinkPreset;
  customExercise: CustomExercise;
  dailySteps: DailySteps;
  goalChange: GoalChange;
  weeklyNote: WeeklyNote;
}

export type EntityName = keyof EntityRecordMap;
export type EntityRecord<Name extends EntityName = EntityName> = EntityRecordMap[Name];
/** The fields that a caller supplies. The store assigns `id`, `updatedAt` and omitted defaults. */
export type EntityFields<Name extends EntityName> = Omit<
  EntityRecord<Name>,
  'id' | 'updatedAt' | DefaultedField<Name>
> &
  Partial<Pick<EntityRecord<Name>, DefaultedField<Name> & keyof EntityRecord<Name>>>;
