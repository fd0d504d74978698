import { group } from 'd3-array';
import {
  getRecordDate,
  type DoseEntry,
  type FoodEntry,
  type MedicationPlan,
  type Profile,
  type WaterEntry,
  type WeightReading,
} from '../entities';
import { getReadingDate } from '../measurements';
import { getDistanceUnit } from '../movement';
import { summarizeWeight } from '../progress';
import { toLocalDate, type Timestamp } from '../time';
import { listDrinks, QUICK_DRINK_ML, sumWaterMl } from '../water';
import { buildMedicationSection } from './medicationSection';
import {
  canUndoEntry,
  COMPANION_SCHEMA_VERSION,
  getEntryTimestamp,
  getFirstRecentDate,
} from './protocol';
import type { CompanionSnapshot, SnapshotHeader, UndoTarget } from './snapshot';
import { buildTreatmentSection } from './treatmentSection';

/** Log records are in ascending time order, and need to reach back only as far as Home's do. */
export interface SnapshotSource extends Pick<
  CompanionSnapshot,
  'activity' | 'acknowledgedEventIds'
> {
  accountId: string;
  profile: Profile;
  plans: readonly MedicationPlan[];
  doses: readonly DoseEntry[];
  /** The time of the first dose that `doses` omits for being more than 24 hours ahead. */
  futureDoseAt?: Timestamp;
  drinks: readonly WaterEntry[];
  /** The drinks among them count towards fluids, but the watch cannot undo them. */
  foods?: readonly FoodEntry[];
  readings: readonly WeightReading[];
}

function buildWaterSection(
  { profile, drinks, foods = [] }: SnapshotSource,
  now: Timestamp,
): CompanionSnapshot['water'] {
  const firstDate = getFirstRecentDate(now);
  const unit = profile.volumeUnit;
  return {
    unit,
    goalMl: profile.waterGoalMl,
    quickDrinkMl: QUICK_DRINK_ML,
    drinks: [...group(listDrinks(drinks, foods), (drink) => getRecordDate('waterEntry', drink))]
      .filter(([date]) => date >= firstDate)
      .flatMap(([date, dayDrinks]) => {
        const sumFirstDrinks = (count: number): number =>
          sumWaterMl(dayDrinks.slice(0, count), unit);
        return dayDrinks.map(({ id }, index) => ({
          id,
          ml: sumFirstDrinks(index + 1) - sumFirstDrinks(index),
          date,
        }));
      }),
  };
}

function buildWeightSection(
  { profile, readings }: SnapshotSource,
  now: Timestamp,
): CompanionSnapshot['weight'] {
  const summary = summarizeWeight(readings, toLocalDate(now), profile.weightUnit);
  if (!summary) return null;
  const { latestKg, latestReading, change } = summary;
  return {
    unit: profile.weightUnit,
    latestKg,
    latestDate: getReadingDate(latestReading),
    changeKg: change?.changeKg ?? null,
    ...(change && { changeStartDate: change.startDate }),
  };
}

function listUndoTargets(
  entity: UndoTarget['entity'],
  entries: readonly (WaterEntry | DoseEntry)[],
  now: Timestamp,
): UndoTarget[] {
  return entries
    .filter((entry) => canUndoEntry(entry, now))
    .map((entry) => ({
      id: entry.id,
      entity,
      occurredAt: getEntryTimestamp(entry),
      ...('ml' in entry && { ml: entry.ml }),
    }));
}

/** The snapshot of a device on which nobody is signed in. */
export function buildEmptySnapshot(header: SnapshotHeader): CompanionSnapshot {
  return {
    ...header,
    schemaVersion: COMPANION_SCHEMA_VERSION,
    accountId: null,
    enabledFeatures: [],
    distanceUnit: 'km',
    medication: null,
    water: null,
    weight: null,
    activity: null,
    undoTargets: [],
    acknowledgedEventIds: [],
  };
}

export function buildSnapshot(header: SnapshotHeader, source: SnapshotSource): CompanionSnapshot {
  const { accountId, profile, doses, drinks, activity, acknowledgedEventIds } = source;
  const { enabledFeatures, discreetMode } = profile;
  const now = header.generatedAt;
  const plans = enabledFeatures.includes('medication') ? source.plans : [];
  const treatment = buildTreatmentSection(plans, doses, now);
  const water = enabledFeatures.includes('water') ? buildWaterSection(source, now) : null;
  const hasActivity = activity !== null && (activity.steps ?? activity.activeKcal) !== null;
  return {
    ...header,
    schemaVersion: COMPANION_SCHEMA_VERSION,
    accountId,
    enabledFeatures,
    distanceUnit: getDistanceUnit(profile),
    isDiscreet: discreetMode,
    medication: buildMedicationSection(plans, doses, profile, now, source.futureDoseAt),
    treatment,
    water,
    weight:
      enabledFeatures.includes('weight') && !discreetMode ? buildWeightSection(source, now) : null,
    activity: enabledFeatures.includes('movement') && hasActivity ? activity : null,
    undoTargets: [
      ...listUndoTargets('waterEntry', water ? drinks : [], now),
      ...listUndoTargets('doseEntry', treatment ? doses : [], now),
    ],
    acknowledgedEventIds,
  };
}
