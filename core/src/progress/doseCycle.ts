import { group } from 'd3-array';
import type { DoseEntry, MedicationPlan, SymptomEntry, WellbeingCheckin } from '../entities';
import { findNearestPlan, getDoseDate, isDailyMedicine, isSameMedicine } from '../medication';
import { addDays, countDaysBetween, getWeekStart, type LocalDate } from '../time';
import { listDaySymptoms, type DaySymptom } from '../wellbeing';

export const DOSE_CYCLE_WINDOW_DAY_COUNT = 180;
export const MIN_DOSE_CYCLE_DAY_COUNT = 7;
export const MIN_DOSE_CYCLE_DOSE_COUNT = 2;

/** Lists are in ascending time order. */
interface DoseCycleSources {
  plans: readonly MedicationPlan[];
  doses: readonly DoseEntry[];
  checkins: readonly WellbeingCheckin[];
  symptomEntries: readonly SymptomEntry[];
}

export interface DayGroup {
  /** Calendar days, logged or not: someone who logs only symptoms has no record of a good day. */
  dayCount: number;
  checkins: WellbeingCheckin[];
  symptoms: DaySymptom[];
}

export interface DoseCycle {
  loggedDayCount: number;
  doseCount: number;
  /** By days since the last taken dose; days from the interval onwards share a group. Empty on a daily plan. */
  days: (DayGroup & { dayOffset: number; includesLaterDays: boolean })[];
  /** Newest first. Empty unless the plan is daily. */
  weeks: (DayGroup & { weekStart: LocalDate })[];
  /** Days within one interval of a dose, in the order of first use. */
  strengths: (DayGroup & Pick<DoseEntry, 'drugName' | 'doseMg'>)[];
}

interface TreatmentDay extends Omit<DayGroup, 'dayCount'> {
  date: LocalDate;
  dose: DoseEntry;
  dayOffset: number;
  intervalDays: number;
}

/** An imported dose has no plan, so its medicine decides. */
function getIntervalDays(dose: DoseEntry, plans: readonly MedicationPlan[]): number {
  const plan = plans.find(({ id }) => id === dose.planId);
  return plan?.intervalDays ?? (isDailyMedicine(dose.drugName) ? 1 : 7);
}

/** Lists each date from the first wellbeing record to `today` that follows a taken dose. */
function listTreatmentDays(
  { plans, doses, checkins, symptomEntries }: DoseCycleSources,
  today: LocalDate,
): TreatmentDay[] {
  const checkinsByDate = group(checkins, ({ date }) => date);
  const symptomsByDate = group(listDaySymptoms(checkins, symptomEntries), ({ date }) => date);
  const [startDate] = [...checkinsByDate.keys(), ...symptomsByDate.keys()].sort();
  if (!startDate) return [];
  const takenDoses = doses
    .filter(({ status }) => status === 'taken')
    .map((dose) => ({
      dose,
      doseDate: getDoseDate(dose),
      intervalDays: getIntervalDays(dose, plans),
    }));
  return Array.from({ length: countDaysBetween(startDate, today) + 1 }, (_, index) =>
    addDays(startDate, index),
  ).flatMap((date) => {
    const lastDose = takenDoses.findLast(({ doseDate }) => doseDate <= date);
    if (!lastDose) return [];
    return {
      ...lastDose,
      date,
      dayOffset: countDaysBetween(lastDose.doseDate, date),
      checkins: checkinsByDate.get(date) ?? [],
      symptoms: symptomsByDate.get(date) ?? [],
    };
  });
}

function mergeDays(days: readonly TreatmentDay[]): DayGroup {
  return {
    dayCount: days.length,
    checkins: days.flatMap(({ checkins }) => checkins),
    symptoms: days.flatMap(({ symptoms }) => symptoms),
  };
}

function groupByDayOffset(days: readonly TreatmentDay[], intervalDays: number): DoseCycle['days'] {
  const cycleDays = days.filter((day) => day.intervalDays > 1);
  return [...group(cycleDays, ({ dayOffset }) => Math.min(dayOffset, intervalDays))]
    .map(([dayOffset, groupDays]) => ({
      ...mergeDays(groupDays),
      dayOffset,
      includesLaterDays: dayOffset === intervalDays,
    }))
    .sort((first, second) => first.dayOffset - second.dayOffset);
}

function groupByWeek(days: readonly TreatmentDay[]): DoseCycle['weeks'] {
  return [...group(days, ({ date }) => getWeekStart(date))]
    .map(([weekStart, groupDays]) => ({ ...mergeDays(groupDays), weekStart }))
    .reverse();
}

function groupByStrength(days: readonly TreatmentDay[]): DoseCycle['strengths'] {
  const coveredDays = days.filter(({ dayOffset, intervalDays }) => dayOffset < intervalDays);
  const findFirstDose = ({ dose }: TreatmentDay): DoseEntry =>
    coveredDays.find(
      (day) => day.dose.doseMg === dose.doseMg && isSameMedicine(day.dose.drugName, dose.drugName),
    )?.dose ?? dose;
  return [...group(coveredDays, findFirstDose)].map(([{ drugName, doseMg }, groupDays]) => ({
    ...mergeDays(groupDays),
    drugName,
    doseMg,
  }));
}

/** Groups check-ins and symptoms by the dose before them. Returns null for too few days or doses. */
export function summarizeDoseCycle(sources: DoseCycleSources, today: LocalDate): DoseCycle | null {
  const days = listTreatmentDays(sources, today);
  const loggedDays = days.filter(({ checkins, symptoms }) => checkins.length + symptoms.length > 0);
  const doseCount = new Set(loggedDays.map(({ dose }) => dose)).size;
  const lastDay = days.at(-1);
  if (
    !lastDay ||
    loggedDays.length < MIN_DOSE_CYCLE_DAY_COUNT ||
    doseCount < MIN_DOSE_CYCLE_DOSE_COUNT
  )
    return null;
  const { intervalDays } = findNearestPlan(sources.plans, today) ?? lastDay;
  return {
    loggedDayCount: loggedDays.length,
    doseCount,
    days: intervalDays > 1 ? groupByDayOffset(days, intervalDays) : [],
    weeks: intervalDays > 1 ? [] : groupByWeek(days),
    strengths: groupByStrength(days),
  };
}
