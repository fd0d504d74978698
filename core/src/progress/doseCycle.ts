import { group } from 'd3-array';
import { mean } from 'es-toolkit/math/mean';
import {
  SYMPTOMS,
  type DoseEntry,
  type MedicationPlan,
  type Symptom,
  type WellbeingCheckin,
} from '../entities';
import { getDoseDate, isDailyMedicine, listPlanPeriods } from '../medication';
import { countDaysBetween, type LocalDate } from '../time';

export const DOSE_CYCLE_WINDOW_DAY_COUNT = 180;
export const MIN_DOSE_CYCLE_CHECKIN_COUNT = 7;
export const MIN_DOSE_CYCLE_DOSE_COUNT = 2;

export interface SymptomCount {
  symptom: Symptom;
  count: number;
  lastDate: LocalDate;
}

export interface CheckinSummary {
  checkinCount: number;
  /** Means of the ratings, 1 to 5. */
  mood: number;
  energy: number;
  /** Logged symptoms only, most frequent first. */
  symptoms: SymptomCount[];
}

export interface DoseCycleDay extends CheckinSummary {
  /** Calendar days since the last taken dose; 0 is the day of the dose. */
  dayOffset: number;
  /** Also holds every later day, such as those after a skipped dose. */
  includesLaterDays: boolean;
}

export interface DoseCycle extends CheckinSummary {
  doseCount: number;
  /** Days with a check-in, in ascending order. */
  days: DoseCycleDay[];
}

/** `checkins` is not empty, and is in ascending date order. */
export function summarizeCheckins(checkins: readonly WellbeingCheckin[]): CheckinSummary {
  return {
    checkinCount: checkins.length,
    mood: mean(checkins.flatMap(({ mood }) => mood ?? [])),
    energy: mean(checkins.flatMap(({ energy }) => energy ?? [])),
    symptoms: SYMPTOMS.flatMap((symptom) => {
      const matches = checkins.filter(({ symptoms }) => symptoms.includes(symptom));
      const lastMatch = matches.at(-1);
      return lastMatch ? { symptom, count: matches.length, lastDate: lastMatch.date } : [];
    }).sort((first, second) => second.count - first.count),
  };
}

/** An imported dose has no plan, so its medicine decides. */
function isDailyDose(dose: DoseEntry, plans: readonly MedicationPlan[]): boolean {
  const plan = plans.find(({ id }) => id === dose.planId);
  return plan ? plan.intervalDays === 1 : isDailyMedicine(dose.drugName);
}

/**
 * Groups `checkins` by days since the last taken dose. Returns null for a daily plan and for too
 * few check-ins or doses. `doses` and `checkins` are in ascending time order.
 */
export function summarizeDoseCycle(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
  checkins: readonly WellbeingCheckin[],
): DoseCycle | null {
  const intervalDays = listPlanPeriods(plans).at(-1)?.plan.intervalDays ?? 7;
  if (intervalDays === 1) return null;
  const takenDoses = doses
    .filter(({ status }) => status === 'taken')
    .map((dose) => ({ date: getDoseDate(dose), isDaily: isDailyDose(dose, plans) }));
  const matches = checkins.flatMap((checkin) => {
    const dose = takenDoses.findLast(({ date }) => date <= checkin.date);
    if (!dose || dose.isDaily) return [];
    const dayOffset = Math.min(countDaysBetween(dose.date, checkin.date), intervalDays);
    return { ...checkin, doseDate: dose.date, dayOffset };
  });
  const doseCount = new Set(matches.map(({ doseDate }) => doseDate)).size;
  if (matches.length < MIN_DOSE_CYCLE_CHECKIN_COUNT || doseCount < MIN_DOSE_CYCLE_DOSE_COUNT)
    return null;
  const days = [...group(matches, ({ dayOffset }) => dayOffset)]
    .map(([dayOffset, dayCheckins]) => ({
      dayOffset,
      includesLaterDays: dayOffset === intervalDays,
      ...summarizeCheckins(dayCheckins),
    }))
    .sort((first, second) => first.dayOffset - second.dayOffset);
  return { ...summarizeCheckins(matches), doseCount, days };
}
