import { deriveRecordId, type DoseEntry, type MedicationPlan } from '../entities';
import { getDoseDate, getLaterDate, isSameMedicine } from '../medication';
import { addDays, toLocalDate, type LocalDate } from '../time';
import { isBreakUntil, listDoseRuns, type DoseRun } from './doseRuns';

function listPlanDoses(
  plan: MedicationPlan,
  nextPlan: MedicationPlan | undefined,
  doses: readonly DoseEntry[],
): DoseEntry[] {
  // An edit can have moved `nextPlan.startDate` past that plan's first dose.
  const endTime = doses.find(({ planId }) => planId === nextPlan?.id)?.takenAt ?? Infinity;
  return doses.filter((dose) => {
    if (dose.planId !== null) return dose.planId === plan.id;
    const date = getDoseDate(dose);
    return (
      date >= plan.startDate &&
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

/** Returns the first date of each run, and one more if no dose has the plan's own settings yet. */
function listStartDates(plan: MedicationPlan, runs: readonly DoseRun[]): LocalDate[] {
  const lastRun = runs.at(-1);
  const isEdited = lastRun?.doseMg !== plan.doseMg || lastRun.intervalDays !== plan.intervalDays;
  if (!lastRun || (runs.length === 1 && !isEdited)) return [plan.startDate];

  const startDates = runs.map(({ firstDate, intervalDays }, index) => {
    const previousRun = runs[index - 1];
    if (!previousRun) return plan.startDate < firstDate ? plan.startDate : firstDate;
    return previousRun.intervalDays === intervalDays || isBreakUntil(previousRun, firstDate)
      ? firstDate
      : limitChangeDate(previousRun, intervalDays, firstDate);
  });
  if (!isEdited) return startDates;
  const isStartChosen =
    plan.startDate > lastRun.lastDate && plan.intervalDays === lastRun.intervalDays;
  const editDate = limitChangeDate(lastRun, plan.intervalDays, toLocalDate(plan.updatedAt, 0));
  return [...startDates, isStartChosen ? plan.startDate : editDate];
}

/** The plan keeps its id and its last settings. Each earlier run becomes a row of its own. */
function splitPlan(plan: MedicationPlan, runs: readonly DoseRun[]): MedicationPlan[] {
  return listStartDates(plan, runs).map((startDate, index, startDates) => {
    const run = runs[index];
    const nextStartDate = startDates[index + 1];
    if (!run || !nextStartDate)
      return { ...plan, startDate, endDate: plan.active ? null : (run?.lastDate ?? null) };
    const nextRun = runs[index + 1];
    const isInterrupted = nextRun ? isBreakUntil(run, nextRun.firstDate) : !plan.active;
    return {
      ...plan,
      id: deriveRecordId('medicationPlan', plan.id, run.firstDoseId),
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
    // Skips alone do not show that a plan had started, or that an ended one still held.
    const endIndex = active && lastTakenIndex >= 0 ? planDoses.length : lastTakenIndex + 1;
    const runs = listDoseRuns(planDoses.slice(0, endIndex), plan.intervalDays);
    return splitPlan({ ...plan, startDate, active }, runs);
  });
}
