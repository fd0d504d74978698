import { INTERVAL_DAYS_RANGE, type DoseEntry } from '../entities';
import { isSameMedicine } from '../medication';
import { DAY_MS, type Timestamp } from '../time';

/** How long a period lasts after its last dose; bridges one skipped week. */
export const STRENGTH_PERIOD_EXTENSION_DAY_COUNT = 14;

export interface StrengthPeriod {
  doseMg: number;
  firstDose: DoseEntry;
  doseCount: number;
  start: Timestamp;
  end: Timestamp;
}

function isSamePeriod(dose: DoseEntry, nextDose: DoseEntry): boolean {
  return (
    dose.doseMg === nextDose.doseMg &&
    nextDose.takenAt - dose.takenAt <= (INTERVAL_DAYS_RANGE.max + 1) * DAY_MS &&
    (dose.drugName === nextDose.drugName || isSameMedicine(dose.drugName, nextDose.drugName))
  );
}

/** Groups consecutive taken doses of one medicine and strength. `doses` are in ascending time order. */
export function listStrengthPeriods(doses: readonly DoseEntry[]): StrengthPeriod[] {
  const takenDoses = doses.filter((dose) => dose.status === 'taken');
  const periods: StrengthPeriod[] = [];
  let startIndex = 0;
  for (const [index, dose] of takenDoses.entries()) {
    const nextDose = takenDoses[index + 1];
    if (nextDose && isSamePeriod(dose, nextDose)) continue;
    const firstDose = takenDoses[startIndex] ?? dose;
    const latestEnd = dose.takenAt + STRENGTH_PERIOD_EXTENSION_DAY_COUNT * DAY_MS;
    periods.push({
      doseMg: dose.doseMg,
      firstDose,
      doseCount: index - startIndex + 1,
      start: firstDose.takenAt,
      end: Math.min(latestEnd, nextDose?.takenAt ?? Infinity),
    });
    startIndex = index + 1;
  }
  return periods;
}
