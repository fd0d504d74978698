import {
  deriveDailyStepsId,
  getStepImportStartDate,
  listIncreasedStepTotals,
} from '@cairnwell/core/health';
import { addDays, toLocalDate, toTimestamp, type LocalDate } from '@cairnwell/core/time';
import { commitChanges, putRecord, readRecords, selectDeviceValue, type LocalStore } from '@/data';
import type { HealthStore } from '@/services';

const LAST_IMPORT_DATE_KEY = 'stepImportDate';

export async function importDailySteps(store: LocalStore, healthStore: HealthStore): Promise<void> {
  const today = toLocalDate(store.options.getNow());
  const lastImportDate = selectDeviceValue<LocalDate>(store.state.getState(), LAST_IMPORT_DATE_KEY);
  const startDate = getStepImportStartDate(lastImportDate, today);
  const totals = await healthStore.readDailySteps({
    start: toTimestamp(startDate),
    end: toTimestamp(addDays(today, 1)),
  });
  // Reading steps may be refused, and a later grant must still get the backfill.
  if (totals.length === 0) return;
  const storedTotals = await readRecords(store, 'dailySteps', { startDate });
  const changes = listIncreasedStepTotals(totals, storedTotals).map((total) =>
    putRecord('dailySteps', deriveDailyStepsId(total.date), total),
  );
  if (changes.length > 0 || lastImportDate !== today)
    await commitChanges(store, changes, { deviceValues: { [LAST_IMPORT_DATE_KEY]: today } });
}
