import { findMedicineByBrand } from '../../medication';
import type { CsvTable, ImportRow } from '../types';
import { memoizeByText } from './context';
import { getDayNumber } from './readTime';

/**
 * Returns the doses of a weekly medicine that a daily log repeats on three or more days running.
 * Such a column states the current strength and not the days on which it was taken.
 */
export function findFilledDownDoses(
  { mapping }: CsvTable,
  rows: readonly ImportRow[],
): Set<ImportRow> {
  if (mapping.weight === undefined || mapping.status !== undefined) return new Set();
  const findMedicine = memoizeByText(findMedicineByBrand);
  const weeklyDoses = rows.filter((row) => {
    if (row.type !== 'dose') return false;
    const medicine = findMedicine(row.drugName);
    return medicine && medicine.intervalDays > 1 && medicine.strengthsMg.includes(row.doseMg);
  });
  const days = new Set(weeklyDoses.map(getDayNumber));
  const isMiddleOfRun = (day: number): boolean =>
    [-1, 0, 1].every((offset) => days.has(day + offset));
  return new Set(
    weeklyDoses.filter((row) =>
      [-1, 0, 1].some((offset) => isMiddleOfRun(getDayNumber(row) + offset)),
    ),
  );
}
