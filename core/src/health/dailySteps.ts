import { deriveRecordId, type DailySteps } from '../entities';
import { addDays, type LocalDate } from '../time';

const BACKFILL_DAY_COUNT = 365;
/** A band can deliver a day's steps this much later. */
const REVISION_DAY_COUNT = 7;
const MAX_DAILY_STEP_COUNT = 1_000_000;

export type StepTotal = Pick<DailySteps, 'date' | 'stepCount'>;

export function deriveDailyStepsId(date: LocalDate): string {
  return deriveRecordId('dailySteps', date);
}

export function getStepImportStartDate(
  lastImportDate: LocalDate | undefined,
  today: LocalDate,
): LocalDate {
  if (!lastImportDate) return addDays(today, -BACKFILL_DAY_COUNT);
  return addDays(lastImportDate < today ? lastImportDate : today, -REVISION_DAY_COUNT);
}

/** A day keeps its highest total, so that a phone left at home cannot lower it. */
export function listIncreasedStepTotals(
  totals: readonly StepTotal[],
  storedTotals: readonly StepTotal[],
): StepTotal[] {
  const storedCounts = new Map(storedTotals.map(({ date, stepCount }) => [date, stepCount]));
  return totals.filter(
    ({ date, stepCount }) =>
      stepCount > (storedCounts.get(date) ?? 0) && stepCount <= MAX_DAILY_STEP_COUNT,
  );
}
