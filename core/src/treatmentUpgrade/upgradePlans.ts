import { deriveRecordId, type DoseEntry, type MedicationPlan } from '../entities';
import {
  getDoseDate,
  getLaterDate,
  isSameMedicine,
  isUnrecordedBreak,
  type TreatmentRecords,
} from '../medication';
import { addDays, toLocalDate, type LocalDate } from '../time';
import { isBreakUntil, listDoseRuns, type DoseRun } from './doseRuns';

function listPlanDoses(
  plan: MedicationPlan,
  nextPlan: MedicationPlan | undefined,
  doses: readonly DoseEntry[],
): DoseEntry[] {
  // An edit can have moved a plan's `startDate` past its first dose.
  const startTime =
    doses.find(({ planId, status }) => planId === plan.id && status === 'taken')?.takenAt ??
    Infinity;
  const endTime = doses.find(({ planId }) => planId === nextPlan?.id)?.takenAt ?? Infinity;
  return doses.filter((dose) => {
    if (dose.planId !== null) return dose.planId === plan.id;
    const date = getDoseDate(dose);
    return (
      (date >= plan.startDate || dose.takenAt > startTime) &&
      dose.takenAt < endTime &&
      (!nextPlan || date < nextPlan.startDate) &&
      isSameMedicine(dose.drugName, plan.drugName)
    );
  });
}

/**
 * Returns the date from which settings apply that followed `run`: `preferredDate`, limited so that
 * the dose planned after `run` is the one that `intervalDays` gives.
 */
function limitChangeDate(run: DoseRun, intervalDays: number, preferredDate: LocalDate): LocalDate {
  const latestDate = addDays(run.lastDate, Math.min(run.intervalDays, intervalDays));
  return getLaterDate(
    addDays(run.lastDate, 1),
    preferredDate < latestDate ? preferredDate : latestDate,
  );
}

/** Returns `plan.startDate` for the run that it introduced, and otherwise infers a date. */
function getRunStartDate(
  { startDate }: MedicationPlan,
  { firstDate, intervalDays }: DoseRun,
  previousRun: DoseRun | undefined,
): LocalDate {
  if (!previousRun) return startDate < firstDate ? startDate : firstDate;
  const isStartChosen =
    startDate > previousRun.lastDate &&
    startDate < firstDate &&
    !isUnrecordedBreak(startDate, firstDate, intervalDays);
  const date = isStartChosen ? startDate : firstDate;
  return previousRun.intervalDays === intervalDays || isBreakUntil(previousRun, firstDate)
    ? date
    : limitChangeDate(previousRun, intervalDays, date);
}

/** Returns the first date of each run, and one more if the plan's own period has no dose yet. */
function listStartDates(
  plan: MedicationPlan,
  runs: readonly DoseRun[],
  isRestart: boolean,
): LocalDate[] {
  const lastRun = runs.at(-1);
  const isEdited = lastRun?.doseMg !== plan.doseMg || lastRun.intervalDays !== plan.intervalDays;
  if (!lastRun) return [plan.startDate];
  const startDates = runs.map((run, index) => getRunStartDate(plan, run, runs[index - 1]));
  if (isRestart) return [...startDates, plan.startDate];
  const isStartOriginal = lastRun.doses.every(({ createdAt }) => createdAt >= plan.updatedAt);
  if (runs.length === 1 && !isEdited && isStartOriginal) return [plan.startDate];
  if (!isEdited) return startDates;
  const isStartChosen =
    plan.startDate > lastRun.lastDate && plan.intervalDays === lastRun.intervalDays;
  const editDate = limitChangeDate(lastRun, plan.intervalDays, toLocalDate(plan.updatedAt, 0));
  return [...startDates, isStartChosen ? plan.startDate : editDate];
}

/** The plan keeps its id and its last settings. Each earlier run becomes a row of its own. */
function splitPlan(
  plan: MedicationPlan,
  runs: readonly DoseRun[],
  isRestart: boolean,
): MedicationPlan[] {
  return listStartDates(plan, runs, isRestart).map((startDate, index, startDates) => {
    const run = runs[index];
    const nextStartDate = startDates[index + 1];
    if (!run || !nextStartDate)
      return { ...plan, startDate, endDate: plan.active ? null : (run?.lastDate ?? null) };
    const nextRun = runs[index + 1];
    const isInterrupted = nextRun
      ? isBreakUntil(run, nextRun.firstDate)
      : isRestart || !plan.active;
    return {
      ...plan,
      id: deriveRecordId('medicationPlan', plan.id, run.doses[0].id),
      updatedAt: 0,
      createdAt: Math.max(0, plan.createdAt - 1),
      doseMg: run.doseMg,
      intervalDays: run.intervalDays,
      startDate,
      active: false,
      endDate: isInterrupted ? run.lastDate : addDays(nextStartDate, -1),
      splitFromPlanId: plan.id,
    };
  });
}

/** True for a row that `splitPlan` made, also after schema version 1 dropped its `splitFromPlanId`. */
export function isInferredPeriod(row: MedicationPlan, { plans, doses }: TreatmentRecords): boolean {
  return plans.some(
    (plan) =>
      plan.createdAt === row.createdAt + 1 &&
      doses.some((dose) => deriveRecordId('medicationPlan', plan.id, dose.id) === row.id),
  );
}

/** After an imported dose, a later `startDate` postponed the next dose, as a restart does. */
function isPostponedAfterImport(plan: MedicationPlan, doses: readonly DoseEntry[]): boolean {
  const lastDose = doses.findLast(
    ({ status, source, drugName }) =>
      status === 'taken' && (source !== 'import' || isSameMedicine(drugName, plan.drugName)),
  );
  return (
    lastDose?.source === 'import' &&
    addDays(getDoseDate(lastDose), plan.intervalDays) < plan.startDate
  );
}

/**
 * Turns `plans`, oldest first, into periods. No stop date was stored, so a stopped or replaced plan
 * ends with its last logged dose and has no `endReason`.
 */
export function upgradePlans(
  plans: readonly MedicationPlan[],
  doses: readonly DoseEntry[],
): MedicationPlan[] {
  const earlierDoses: DoseEntry[] = [];
  return plans.flatMap((plan, index) => {
    const nextPlan = plans[index + 1];
    const lastTakenDose = earlierDoses.findLast(
      ({ status, source }) => status === 'taken' && source !== 'import',
    );
    const planDoses = listPlanDoses(plan, nextPlan, doses).filter(
      ({ takenAt }) => takenAt >= (lastTakenDose?.takenAt ?? -Infinity),
    );
    const lastTakenIndex = planDoses.findLastIndex(({ status }) => status === 'taken');
    earlierDoses.push(...planDoses);
    // Schema version 1 counted the first dose of a plan from the last dose of the plan before it.
    const delayDayCount = lastTakenIndex < 0 ? plan.intervalDays : 1;
    const startDate = lastTakenDose
      ? getLaterDate(plan.startDate, addDays(getDoseDate(lastTakenDose), delayDayCount))
      : plan.startDate;
    const active = plan.active && !nextPlan;
    const isRestart = active && isPostponedAfterImport(plan, doses);
    // Skips alone do not show that a plan had started, or that an ended one still held.
    const endIndex =
      active && lastTakenIndex >= 0 && !isRestart ? planDoses.length : lastTakenIndex + 1;
    const runs = listDoseRuns(plan, planDoses.slice(0, endIndex));
    return splitPlan({ ...plan, startDate, active }, runs, isRestart);
  });
}
